import { toAmountUnit, type AmountUnit } from '../../../domain/amounts';
import { createItemLoggable, type ItemAmount, type LogItem } from '../../../domain/logItems';
import { formatInputNumber } from '../../../localization/formatNumbers';
import type { ItemMatch, SearchPart } from '../../../services/diary/searchItems';
import { quantitySchema } from '../quantitySchema';

/** The editable state of one matched part of a typed meal. */
export interface MealTextRowState {
  /** The part's position in the typed text. */
  index: number;
  part: SearchPart;
  item: LogItem;
  unit: AmountUnit;
  quantityText: string;
}

/** The quantity starts blank when the typed amount does not apply to the matched food. */
export function createRowState(
  index: number,
  part: SearchPart,
  { item, amount }: ItemMatch,
): MealTextRowState {
  const unit = amount ? toAmountUnit(amount) : createItemLoggable(item).units[0];
  return { index, part, item, unit, quantityText: formatInputNumber(amount?.quantity) };
}

/** Null while the row's quantity is invalid. */
export function toItemAmount({ item, unit, quantityText }: MealTextRowState): ItemAmount | null {
  const { data: quantity } = quantitySchema.safeParse(quantityText);
  return quantity === undefined ? null : { item, amount: { ...unit, quantity } };
}
