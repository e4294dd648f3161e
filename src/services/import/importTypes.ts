import type { Amount } from '../../domain/amounts';
import type { LocalDate } from '../../domain/dates';
import type { Nutrients } from '../../domain/nutrition';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { WeightUnit } from '../../domain/units';

export type DateOrder = 'dmy' | 'mdy';
export type DecimalSeparator = '.' | ',';

/** Answers to `ImportQuestion`s. Each applies only when the file itself leaves it open. */
export interface ImportOptions {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

/** `example` is the first ambiguous cell. */
export interface ImportQuestion {
  status: 'ambiguous';
  option: keyof ImportOptions;
  example: string;
}

export type NonCsvProblem = 'empty' | 'zip' | 'spreadsheet' | 'utf16' | 'binary' | 'backup';

type FileProblem =
  | { problem: NonCsvProblem }
  | { problem: 'noHeader' | 'noValueColumn' | 'noEnergyColumn' | 'noRows' }
  | { problem: 'unclosedQuote'; rowNumber: number }
  | { problem: 'shortYearFirst'; example: string }
  | { problem: 'mixedDateOrder'; dayFirstExample: string; monthFirstExample: string };

export type ImportFailure = { status: 'failed' } & FileProblem;

export type SkipReason =
  | 'otherTable'
  | 'extraCells'
  | 'truncated'
  | 'noDate'
  | 'invalidDate'
  | 'deleted'
  | 'exercise'
  | 'otherMetric'
  | 'noValues'
  | 'noEnergy'
  | 'invalidNumber'
  | 'nutrientOutOfRange'
  | 'weightOutOfRange'
  | 'unknownWeightUnit'
  | 'dayTotal'
  | 'laterWeighIn'
  | 'futureDate'
  | 'dayHasEntries'
  | 'dayHasWeighIn'
  | 'alreadyImported';

export interface SkippedRow {
  /** Counts from 1 and includes the header, as a spreadsheet does. */
  rowNumber: number;
  reason: SkipReason;
  /** The cells that identify the row, or the cell that could not be read. */
  text: string;
}

export interface RowOrigin {
  rowNumber: number;
  /** The row's date, name and main value as the file spells them. */
  text: string;
}

export interface ParsedEntry extends Nutrients, Amount, Pick<DiaryEntry, 'meal' | 'isEstimate'> {
  origin: RowOrigin;
  date: LocalDate;
  /** Null in a file of meal totals or daily totals. */
  name: string | null;
  /** The meal as the file spells it. */
  mealName: string | null;
  status: DiaryEntry['status'] | null;
}

export interface ParsedWeighIn {
  origin: RowOrigin;
  date: LocalDate;
  kg: number;
}

export type ImportSource =
  | 'trendplate'
  | 'myFitnessPal'
  | 'cronometer'
  | 'macroFactor'
  | 'loseIt'
  | 'withings'
  | 'libra'
  | 'spreadsheet';

export interface ParsedFile {
  status: 'parsed';
  source: ImportSource;
  entries: ParsedEntry[];
  /** At most one per date. */
  weighIns: ParsedWeighIn[];
  skippedRows: SkippedRow[];
  /** The headers of the columns that were not read. */
  ignoredColumns: string[];
  /** True when a name contains U+FFFD, which means that the file is not UTF-8. */
  hasDamagedNames: boolean;
}

export type ParseResult = ParsedFile | ImportQuestion | ImportFailure;
