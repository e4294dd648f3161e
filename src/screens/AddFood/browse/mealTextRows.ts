import { convertToUnit, isSameUnit, toAmountUnit, type AmountUnit } from '../../../domain/amounts';
import { createItemLoggable, type ItemAmount, type LogItem } from '../../../domain/logItems';
import { formatInputQuantity } from '../../../localization/formatAmounts';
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
  isQuantityEdited: boolean;
}

/** The quantity starts blank when the typed amount does not apply to the matched food. */
export function createRowState(
  index: number,
  part: SearchPart,
  { item, amount }: ItemMatch,
): MealTextRowState {
  const unit = amount ? toAmountUnit(amount) : createItemLoggable(item).units[0];
  return {
    index,
    part,
    item,
    unit,
    quantityText: amount ? formatInputQuantity(amount.quantity) : '',
    isQuantityEdited: false,
  };
}

/** A part whose text is unchanged keeps its row from `previous`, or stays removed. */
export function createRowStates(
  parts: SearchPart[],
  previous?: { parts: SearchPart[]; rows: MealTextRowState[] },
): MealTextRowState[] {
  return parts.flatMap((part, index) => {
    if (previous?.parts[index]?.text === part.text) {
      return previous.rows.filter((row) => row.index === index);
    }
    return part.matches[0] ? createRowState(index, part, part.matches[0]) : [];
  });
}

/** Null while the row's quantity is invalid. */
export function toItemAmount({ item, unit, quantityText }: MealTextRowState): ItemAmount | null {
  const { data: quantity } = quantitySchema.safeParse(quantityText);
  return quantity === undefined ? null : { item, amount: { ...unit, quantity } };
}

/** As on the Quantity step, a number typed into the row stays and a prefilled one is converted. */
export function changeRowUnit(row: MealTextRowState, unit: AmountUnit): MealTextRowState {
  const amount = toItemAmount(row)?.amount;
  if (!amount || row.isQuantityEdited || isSameUnit(unit, row.unit)) return { ...row, unit };
  return { ...row, unit, quantityText: formatInputQuantity(convertToUnit(amount, unit).quantity) };
}
