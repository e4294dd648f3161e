import type { Meal } from './records/diaryEntry';

export interface Usage {
  /** The id of the food or the recipe. */
  sourceId: string;
  meal: Meal;
}

const MIN_USUAL_USE_COUNT = 2;
const MAX_USUAL_COUNT = 6;
const MAX_RECENT_COUNT = 30;

/**
 * Splits `usages`, given newest first, into the ids that are usual at `meal`, most frequent
 * first, and the other ids, most recent first. Without a `meal`, none is usual.
 */
export function rankRecents(
  usages: readonly Usage[],
  meal: Meal | null,
): { usualIds: string[]; recentIds: string[] } {
  const mealUseCounts = new Map<string, number>();
  for (const usage of usages) {
    const useCount = mealUseCounts.get(usage.sourceId) ?? 0;
    mealUseCounts.set(usage.sourceId, useCount + (usage.meal === meal ? 1 : 0));
  }

  const usualIds = [...mealUseCounts]
    .filter(([, useCount]) => useCount >= MIN_USUAL_USE_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_USUAL_COUNT)
    .map(([sourceId]) => sourceId);
  const recentIds = [...mealUseCounts.keys()].filter((sourceId) => !usualIds.includes(sourceId));
  return { usualIds, recentIds: recentIds.slice(0, MAX_RECENT_COUNT) };
}
