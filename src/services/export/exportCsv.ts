import type { Connection } from '../../db/database';
import { listDailyTotals } from '../../db/repositories/diaryEntries';
import { listAllRecords } from '../../db/repositories/wholeTables';
import { MEALS, type DiaryEntry } from '../../domain/records/diaryEntry';
import { smoothWeighIns } from '../../domain/trend';
import { convertFromKg, type WeightUnit } from '../../domain/units';
import { getToday } from '../clock';
import type { Services } from '../services';
import { CSV_HEADERS, formatCsv, formatCsvNumber, type CsvCell } from './csvFormat';

export const CSV_KINDS = ['diary', 'dailyTotals', 'weighIns'] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

const FILE_NAME_PARTS: Record<CsvKind, string> = {
  diary: 'diary',
  dailyTotals: 'daily-totals',
  weighIns: 'weigh-ins',
};

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

interface CsvOptions {
  weightUnit: WeightUnit;
  decimalSeparator: string;
}

type ReadCsvTable = (
  connection: Connection,
  options: CsvOptions,
) => Promise<{ headers: string[]; rows: CsvCell[][] }>;

function getSortKey({ date, meal, createdAt }: DiaryEntry): string {
  return `${date} ${MEALS.indexOf(meal)} ${createdAt}`;
}

function toDiaryRow(entry: DiaryEntry, decimalSeparator: string): CsvCell[] {
  const { servingSize, basis } = entry;
  return [
    entry.date,
    entry.meal,
    entry.name,
    entry.quantity,
    entry.unit,
    entry.servingName,
    servingSize && basis && `${formatCsvNumber(servingSize, decimalSeparator)} ${basis}`,
    entry.kcal,
    entry.protein,
    entry.carbs,
    entry.fat,
    entry.fibre,
    entry.sugar,
    entry.status,
    entry.isEstimate ? 'yes' : 'no',
  ];
}

const TABLE_READERS: Record<CsvKind, ReadCsvTable> = {
  async diary(connection, { decimalSeparator }) {
    const entries = await listAllRecords(connection, 'diaryEntry');
    const rows = entries
      .map((entry) => ({ sortKey: getSortKey(entry), entry }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ entry }) => toDiaryRow(entry, decimalSeparator));
    return { headers: CSV_HEADERS.diary, rows };
  },
  async dailyTotals(connection) {
    const totals = await listDailyTotals(connection, ALL_DATES);
    const rows = totals.map((day) => [day.date, day.kcal, day.protein, day.carbs, day.fat]);
    return { headers: CSV_HEADERS.dailyTotals, rows };
  },
  async weighIns(connection, { weightUnit }) {
    const weighIns = smoothWeighIns(await listAllRecords(connection, 'weighIn'));
    const rows = weighIns.map(({ date, kg, trendKg }) => [
      date,
      convertFromKg(kg, weightUnit),
      convertFromKg(trendKg, weightUnit),
    ]);
    return { headers: weightUnit === 'kg' ? CSV_HEADERS.weighInsKg : CSV_HEADERS.weighInsLb, rows };
  },
};

/** Opens the share sheet with the file, unless it would have no rows. */
export async function exportCsv(
  { database, clock, files }: Pick<Services, 'database' | 'clock' | 'files'>,
  kind: CsvKind,
  options: CsvOptions,
): Promise<'shared' | 'empty'> {
  const { headers, rows } = await database.read((connection) =>
    TABLE_READERS[kind](connection, options),
  );
  if (rows.length === 0) return 'empty';
  await files.shareFile({
    name: `trendplate-${FILE_NAME_PARTS[kind]}-${getToday(clock)}.csv`,
    mimeType: 'text/csv',
    text: formatCsv(headers, rows, options.decimalSeparator),
  });
  return 'shared';
}
