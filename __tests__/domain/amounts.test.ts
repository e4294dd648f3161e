import {
  calculateNutrients,
  createEntryLoggable,
  createFoodLoggable,
  createRecipeLoggable,
  getDefaultAmount,
  type Amount,
} from '../../src/domain/amounts';
import {
  buildEntry,
  buildFood,
  buildGramAmount,
  buildIngredient,
  buildRecipe,
} from '../support/builders';

describe('a food', () => {
  it('gives 300 kcal for 150 g at 200 kcal per 100 g, and keeps unknown nutrients null', () => {
    const loggable = createFoodLoggable(buildFood({ kcal100: 200, fibre100: null }));

    expect(calculateNutrients(loggable, buildGramAmount(150))).toMatchObject({
      kcal: 300,
      fibre: null,
    });
  });

  it('gives 342 kcal for 3 servings of 30 g at 380 kcal per 100 g', () => {
    const loggable = createFoodLoggable(buildFood({ kcal100: 380, servingSize: 30 }));

    const { kcal } = calculateNutrients(loggable, { ...getDefaultAmount(loggable), quantity: 3 });

    expect(kcal).toBeCloseTo(342);
  });

  it('offers its basis unit, then its portions', () => {
    const food = buildFood({ basis: 'ml', portions: [{ name: 'glass', amount: 250 }] });

    expect(createFoodLoggable(food).units).toMatchObject([
      { unit: 'ml' },
      { unit: 'serving', servingName: 'glass', servingSize: 250 },
    ]);
  });
});

describe('a recipe', () => {
  const ingredients = [
    buildIngredient({ grams: 1000, kcal: 1500 }),
    buildIngredient({ grams: 500, kcal: 300 }),
  ];

  it.each([
    [450, 1200],
    [360, null],
  ])('gives %d kcal for 300 g when cookedGrams is %s', (expectedKcal, cookedGrams) => {
    const loggable = createRecipeLoggable(buildRecipe({ ingredients, cookedGrams }));

    expect(calculateNutrients(loggable, buildGramAmount(300)).kcal).toBeCloseTo(expectedKcal);
  });

  it('divides its total by its servings', () => {
    const loggable = createRecipeLoggable(
      buildRecipe({ ingredients, cookedGrams: 1200, servings: 6 }),
    );

    expect(calculateNutrients(loggable, getDefaultAmount(loggable)).kcal).toBeCloseTo(300);
  });

  it('gives 0 kcal without ingredients', () => {
    const loggable = createRecipeLoggable(buildRecipe({ ingredients: [] }));

    expect(calculateNutrients(loggable, getDefaultAmount(loggable)).kcal).toBe(0);
  });
});

describe('an entry', () => {
  const entry = buildEntry({ quantity: 1, unit: 'serving', servingSize: 250, kcal: 500 });
  const editedFood = buildFood({ kcal100: 260, servingSize: 300 });

  it('keeps its snapshot after its source is edited', () => {
    const loggable = createEntryLoggable(entry, editedFood);

    expect(calculateNutrients(loggable, getDefaultAmount(loggable, entry)).kcal).toBeCloseTo(500);
  });

  it('scales its snapshot to another unit', () => {
    const loggable = createEntryLoggable(entry, editedFood);

    expect(calculateNutrients(loggable, buildGramAmount(100)).kcal).toBeCloseTo(200);
  });

  it('offers only servings when its weight is unknown', () => {
    const quickEntry = buildEntry({ quantity: 1, unit: 'serving', basis: null });

    expect(createEntryLoggable(quickEntry, null).units).toMatchObject([{ unit: 'serving' }]);
  });
});

describe('getDefaultAmount', () => {
  const slicedFood = createFoodLoggable(buildFood({ portions: [{ name: 'slice', amount: 40 }] }));

  it('returns 100 g for a food without servings', () => {
    expect(getDefaultAmount(createFoodLoggable(buildFood()))).toEqual(buildGramAmount(100));
  });

  it('returns the last amount', () => {
    expect(getDefaultAmount(slicedFood, buildGramAmount(65))).toEqual(buildGramAmount(65));
  });

  it('returns one usual serving when the last unit no longer exists', () => {
    const lastAmount: Amount = {
      quantity: 2,
      unit: 'serving',
      basis: 'g',
      servingName: 'cup',
      servingSize: 200,
    };

    expect(getDefaultAmount(slicedFood, lastAmount)).toMatchObject({
      quantity: 1,
      servingName: 'slice',
    });
  });
});
