import { deriveGenericFoodId } from '../../domain/ids';
import type { Food } from '../../domain/records/food';
import type { SearchIndex } from './searchIndex';

/** A built-in food as the table stores it. Its id is derived from `tableNumber` on decoding. */
export type GenericFood = { tableNumber: string } & Pick<
  Food,
  | 'name'
  | 'basis'
  | 'category'
  | 'kcal100'
  | 'protein100'
  | 'carbs100'
  | 'fat100'
  | 'fibre100'
  | 'sugar100'
  | 'portions'
>;

/** Each row is one string, so loading the table creates no object for a food that is not shown. */
export interface GenericFoodTable {
  categories: Food['category'][];
  rows: string[];
}

/** Item indexes are row indexes of the table. The entries of the everyday foods come first. */
export type GenericFoodIndex = SearchIndex & { everydayEntryCount: number };

const FIELD_SEPARATOR = '|';
const PORTION_SEPARATOR = '=';

export function encodeRow(food: GenericFood, categories: Food['category'][]): string {
  return [
    food.tableNumber,
    food.name,
    categories.indexOf(food.category),
    food.basis,
    food.kcal100,
    food.protein100,
    food.carbs100,
    food.fat100,
    food.fibre100,
    food.sugar100,
    ...food.portions.map(({ name, amount }) => `${name}${PORTION_SEPARATOR}${amount}`),
  ].join(FIELD_SEPARATOR);
}

export function decodePortion(text: string): Food['portions'][number] {
  const [name = '', amount] = text.split(PORTION_SEPARATOR);
  return { name, amount: Number(amount) };
}

export function decodeRow(row: string, categories: Food['category'][]): Food {
  const [tableNumber = '', name = '', categoryIndex, basis, ...values] = row.split(FIELD_SEPARATOR);
  const [kcal, protein, carbs, fat, fibre, sugar, ...portions] = values;
  return {
    id: deriveGenericFoodId(tableNumber),
    name,
    brand: null,
    barcode: null,
    basis: basis === 'ml' ? 'ml' : 'g',
    kcal100: Number(kcal),
    protein100: Number(protein),
    carbs100: Number(carbs),
    fat100: Number(fat),
    fibre100: fibre ? Number(fibre) : null,
    sugar100: sugar ? Number(sugar) : null,
    servingSize: null,
    portions: portions.map(decodePortion),
    packSize: null,
    category: categories[Number(categoryIndex)] ?? null,
    source: 'database',
    favourite: false,
  };
}
