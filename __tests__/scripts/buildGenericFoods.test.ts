import { buildTables } from '../../scripts/genericFoods/buildTables';
import { normalizeName } from '../../scripts/genericFoods/normalizeName';
import { hasImpossibleComposition } from '../../src/domain/foodValidation';
import { deriveGenericFoodId } from '../../src/domain/ids';
import { foodSchema } from '../../src/domain/records/food';
import {
  getGenericFood,
  loadGenericFoodIndex,
  loadGenericFoodTable,
} from '../../src/services/foodSearch/genericFoods';

const foods = loadGenericFoodTable().rows.map((_, rowIndex) => getGenericFood(rowIndex));

function findFood(tableNumber: string) {
  const expectedId = deriveGenericFoodId(tableNumber);
  return foods.find(({ id }) => id === expectedId);
}

describe('built-in foods', () => {
  it('match the output of `npm run foods:build`', () => {
    const committedTables = { table: loadGenericFoodTable(), index: loadGenericFoodIndex() };
    expect(JSON.stringify(buildTables()) === JSON.stringify(committedTables)).toBe(true);
  });

  it('include each of the 8,789 USDA foods under its own id and name', () => {
    expect(new Set(foods.map(({ id }) => id)).size).toBe(8789);
    expect(new Set(foods.map(({ name }) => name)).size).toBe(8789);
  });

  it('are all valid records', () => {
    expect(foods.filter((food) => !foodSchema.safeParse(food).success)).toEqual([]);
  });

  it('all have a composition that the Food Editor accepts', () => {
    expect(foods.filter(hasImpossibleComposition)).toEqual([]);
  });

  it('keep the values of the table and list the usual portion first', () => {
    const banana = findFood('09040');
    expect(banana).toMatchObject({ kcal100: 89, protein100: 1.09, carbs100: 22.84, fibre100: 2.6 });
    expect(banana?.portions[0]).toEqual({ name: 'medium', amount: 118 });
  });

  it('store milk of 61 kcal per 100 g and 244 g per cup per 100 ml', () => {
    expect(findFood('01077')).toMatchObject({ basis: 'ml', kcal100: 62.9 });
  });

  it('store milk powder per 100 g', () => {
    expect(findFood('01090')).toMatchObject({ basis: 'g', kcal100: 496 });
  });

  it('store lard at 900 kcal instead of 902', () => {
    expect(findFood('04002')?.kcal100).toBe(900);
  });

  it('keep a blank nutrient unknown', () => {
    expect(findFood('09523')?.fibre100).toBeNull();
  });

  it('give the amount of one portion for a measure of "2 tbsp"', () => {
    expect(findFood('27050')?.portions).toEqual([{ name: 'tbsp', amount: 17.5 }]);
  });
});

describe('normalizeName', () => {
  it.each([
    ["McDONALD'S, BIG MAC", "McDonald's, Big Mac"],
    ["Cereals ready-to-eat, KELLOGG, KELLOGG'S Corn Flakes", "Cereal, Kellogg's Corn Flakes"],
    ['Fish, cod, Atlantic, raw', 'Cod, Atlantic, raw'],
    ['Refried beans, canned (includes USDA commodity)', 'Refried beans, canned'],
    ['KFC, Coleslaw', 'KFC, Coleslaw'],
  ])('rewrites "%s"', (description, expectedName) => {
    expect(normalizeName(description)).toBe(expectedName);
  });
});
