const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const WARM_UP_STEP_COUNT = 4;

/** A Lehmer generator of numbers in (0, 1). `seed` is a positive integer. */
export function createRandom(seed: number): () => number {
  // Squaring breaks the linear relation between the sequences of consecutive seeds.
  let state = (seed * (seed + MULTIPLIER)) % MODULUS;
  function getRandom(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  for (let stepIndex = 0; stepIndex < WARM_UP_STEP_COUNT; stepIndex++) getRandom();
  return getRandom;
}

export function pickItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}
