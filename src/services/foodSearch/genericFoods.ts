import type { Food } from '../../domain/records/food';
import { decodeRow, type GenericFoodIndex, type GenericFoodTable } from './genericFoodRow';

// `scripts/buildGenericFoods.ts` writes both files. `require` defers them until the first search.

export function loadGenericFoodTable(): GenericFoodTable {
  return require('./genericFoods.generated.json') as GenericFoodTable;
}

export function loadGenericFoodIndex(): GenericFoodIndex {
  return require('./genericFoodIndex.generated.json') as GenericFoodIndex;
}

const foodsByRowIndex = new Map<number, Food>();

/** Decodes a row once, because deriving its id (a SHA-1 hash) costs more than a search. */
export function getGenericFood(rowIndex: number): Food {
  let food = foodsByRowIndex.get(rowIndex);
  if (!food) {
    const { rows, categories } = loadGenericFoodTable();
    food = decodeRow(rows[rowIndex] ?? '', categories);
    foodsByRowIndex.set(rowIndex, food);
  }
  return food;
}
