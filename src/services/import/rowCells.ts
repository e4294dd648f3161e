import type { RowOrigin, SkippedRow, SkipReason } from './importTypes';
import type { Row } from './readTable';

const MAX_CELL_PREVIEW_LENGTH = 60;

export function isTrueCell(cell: string | undefined): boolean {
  return /^(1([.,]0+)?|true|yes|y)$/i.test(cell ?? '');
}

export function createOrigin({ rowNumber, cells }: Row, valueCell: string | undefined): RowOrigin {
  const text = [cells.date, cells.name ?? cells.metric ?? cells.meal, valueCell]
    .flatMap((cell) => cell?.slice(0, MAX_CELL_PREVIEW_LENGTH) ?? [])
    .join(' · ');
  return { rowNumber, text };
}

export function createSkippedRow(
  row: Row,
  reason: SkipReason,
  valueCell = row.cells.kcal ?? row.cells.weight,
): SkippedRow {
  return { ...createOrigin(row, valueCell), reason };
}
