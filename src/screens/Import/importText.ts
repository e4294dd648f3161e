import { formatNumber } from '../../localization/formatNumbers';
import { getText, type TextKey } from '../../localization/text';
import type { ImportSummary } from '../../services/import/applyImport';
import type { ImportFailure } from '../../services/import/importTypes';
import { MAX_FILE_MEGABYTES, type PickFailure } from '../../services/import/pickTextFile';

const MAX_LISTED_COLUMN_COUNT = 6;

export function getCountText(key: TextKey, count: number): string {
  return getText(key, { count, number: formatNumber(count) });
}

export function describeFailure(failure: ImportFailure | PickFailure): string {
  const { problem } = failure;
  return problem === 'tooLarge' || problem === 'unreadable'
    ? getText(`pickedFile.${problem}`, { megabytes: MAX_FILE_MEGABYTES })
    : getText(`import.problems.${problem}`, { ...failure });
}

/** "120 diary entries and 30 weigh-ins", without a part that is 0. */
export function describeCounts({ entryCount, weighInCount }: ImportSummary): string {
  const entries = getCountText('import.entryCount', entryCount);
  const weighIns = getCountText('import.weighInCount', weighInCount);
  if (weighInCount === 0) return entries;
  return entryCount === 0 ? weighIns : getText('import.bothCounts', { entries, weighIns });
}

export function describeIgnoredColumns(headers: readonly string[]): string {
  const listedNames = headers.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ');
  const unlistedCount = headers.length - MAX_LISTED_COLUMN_COUNT;
  const names =
    unlistedCount > 0
      ? getText('import.moreColumns', { names: listedNames, number: unlistedCount })
      : listedNames;
  return getText('import.ignoredColumns', { names });
}

export function getTotalName(mealName: string | null): string {
  return mealName
    ? getText('import.mealTotalName', { meal: mealName })
    : getText('import.dayTotalName');
}
