import { splitIntoChunks } from './splitIntoChunks';

/** Waits for a timer after each slice, so that rendering and touch events run between slices. */
export async function forEachSlice<Item>(
  items: readonly Item[],
  sliceSize: number,
  processSlice: (slice: Item[]) => void | Promise<void>,
): Promise<void> {
  for (const slice of splitIntoChunks(items, sliceSize)) {
    await processSlice(slice);
    if (items.length > sliceSize) await new Promise((resolve) => setTimeout(resolve));
  }
}
