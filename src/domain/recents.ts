const MIN_USUAL_USE_COUNT = 2;
const MAX_USUAL_COUNT = 6;
const MAX_RECENT_COUNT = 30;

/**
 * Splits `usages`, given newest first, into those that are usual at a meal, most frequent first,
 * and the others, most recent first.
 */
export function rankRecents<Usage extends { mealUseCount: number }>(usages: readonly Usage[]) {
  const usual = usages
    .filter(({ mealUseCount }) => mealUseCount >= MIN_USUAL_USE_COUNT)
    .sort((first, second) => second.mealUseCount - first.mealUseCount)
    .slice(0, MAX_USUAL_COUNT);
  const recent = usages.filter((usage) => !usual.includes(usage)).slice(0, MAX_RECENT_COUNT);
  return { usual, recent };
}
