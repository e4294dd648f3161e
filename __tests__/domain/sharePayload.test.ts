import fc from 'fast-check';

import { calculatePerServing, createIngredient } from '../../src/domain/recipes';
import type { Recipe } from '../../src/domain/records/recipe';
import {
  decodeSharePayload,
  encodeSharePayload,
  isSharePayload,
  type SharedContent,
} from '../../src/domain/sharePayload';
import { buildFood, buildIngredient, buildPantryItem, buildRecipe } from '../support/builders';
import { buildAccentedRecipe, encodeText, transferRecipe } from '../support/sharedRecipes';

const RECIPE_DATA = { name: 'Dal', servings: 2, ingredients: [['Lentils', 100, 200, 10, 22, 8]] };
const FOOD_DATA = { name: 'Skyr', basis: 'g', per100: [63, 11, 4, 0.2] };
const PANTRY_DATA = {
  food: FOOD_DATA,
  packSize: 450,
  sizeUnit: 'g',
  servingsPerPack: 3,
  packsInStock: 2,
};

function createPayloadText(type: string, data: unknown, version = 1): string {
  return JSON.stringify({ version, type, data });
}

describe('a recipe', () => {
  it('is encoded without ids or the prompt', () => {
    const recipe = buildRecipe({ sourcePrompt: 'private note' });

    expect(encodeText({ type: 'recipe', recipe })).toBe(createPayloadText('recipe', RECIPE_DATA));
  });

  it('keeps its cooked weight and Estimate flag', () => {
    const { id, sourcePrompt, ...expected } = buildRecipe({ cookedGrams: 240, isEstimate: true });

    expect(transferRecipe({ ...expected, id, sourcePrompt })).toEqual(expected);
  });

  it('fits 20 ingredients with accented names', () => {
    const recipe = buildAccentedRecipe();
    const listNames = ({ ingredients }: Pick<Recipe, 'ingredients'>) =>
      ingredients.map(({ name }) => name);

    expect(Buffer.byteLength(encodeText({ type: 'recipe', recipe }))).toBeLessThanOrEqual(2048);
    expect(listNames(transferRecipe(recipe))).toEqual(listNames(recipe));
  });

  it.each([
    [2048, 'ok'],
    [2049, 'tooLarge'],
  ])('of %i UTF-8 bytes is %s', (byteCount, expectedStatus) => {
    const ingredients = Array(4).fill(buildIngredient({ name: 'é'.repeat(200) }));
    const createContent = (name: string): SharedContent => ({
      type: 'recipe',
      recipe: buildRecipe({
        name,
        ingredients: [...ingredients, buildIngredient({ name: 'é'.repeat(80) })],
      }),
    });
    const paddingLength = byteCount - Buffer.byteLength(encodeText(createContent('x')));

    expect(encodeSharePayload(createContent('x'.repeat(paddingLength + 1))).status).toBe(
      expectedStatus,
    );
  });

  it('is not shared when the receiver would reject it', () => {
    const recipe = buildRecipe({ ingredients: [buildIngredient({ kcal: 2000 })] });

    expect(encodeSharePayload({ type: 'recipe', recipe })).toEqual({ status: 'invalid' });
  });

  it('keeps its energy to 0.01 kcal per 100 g, whatever its valid values', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const ingredient = fc
      .tuple(fc.integer({ min: 1, max: 500_000 }), fraction, fraction, fraction)
      .map(([centigrams, energyShare, proteinShare, carbsShare]) =>
        createIngredient('Food', centigrams / 100, {
          kcal100: 900 * energyShare,
          protein100: 100 * proteinShare,
          carbs100: 100 * (1 - proteinShare) * carbsShare,
          fat100: 100 * (1 - proteinShare) * (1 - carbsShare),
        }),
      );

    fc.assert(
      fc.property(fc.array(ingredient, { minLength: 1, maxLength: 20 }), (ingredients) => {
        const hundredGramCount = ingredients.reduce((sum, { grams }) => sum + grams, 0) / 100;
        const received = transferRecipe(buildRecipe({ ingredients }));
        const kcalError =
          calculatePerServing(ingredients, hundredGramCount).kcal -
          calculatePerServing(received.ingredients, hundredGramCount).kcal;
        expect(Math.abs(kcalError)).toBeLessThanOrEqual(0.01);
      }),
      { seed: 6 },
    );
  });
});

it('keeps a pantry item’s food, portions and pack, but no ids or favourite', () => {
  const food = buildFood({
    brand: 'Ólafur',
    barcode: '4006381333931',
    fibre100: 8.2,
    servingSize: 150,
    portions: [{ name: 'pot', amount: 150 }],
    category: 'en:yogurts',
    favourite: true,
  });
  const pantryItem = buildPantryItem({ sizeUnit: 'ml', packsInStock: 0 });
  const { id, source, favourite, packSize, ...expectedFood } = food;
  const { id: itemId, foodId, ...expectedItem } = pantryItem;

  expect(decodeSharePayload(encodeText({ type: 'pantry', food, pantryItem }))).toEqual({
    status: 'ok',
    content: { type: 'pantry', food: expectedFood, pantryItem: expectedItem },
  });
});

describe('scanned text', () => {
  const recipeText = createPayloadText('recipe', RECIPE_DATA);

  it.each([
    ['a recipe', recipeText, 'ok'],
    ['a pantry item', createPayloadText('pantry', PANTRY_DATA), 'ok'],
    ['a link', 'https://example.com', 'foreign'],
    ['null', 'null', 'foreign'],
    ['another app’s JSON', '{"version":3,"type":"ticket"}', 'foreign'],
    ['an unknown type', createPayloadText('ticket', {}), 'foreign'],
    ['a later version', createPayloadText('recipe', [], 2), 'newer'],
    ['a later version’s type', createPayloadText('mealPlan', {}, 2), 'newer'],
    ['version 0', createPayloadText('recipe', RECIPE_DATA, 0), 'damaged'],
    ['a truncated payload', recipeText.slice(0, -12), 'damaged'],
    ['a payload without data', '{"version":1,"type":"recipe"}', 'damaged'],
    ['the other type’s data', createPayloadText('pantry', RECIPE_DATA), 'damaged'],
    ['an infinite number', recipeText.replace('100', '1e999'), 'damaged'],
    ['over 2,048 bytes', recipeText + ' '.repeat(2048), 'damaged'],
  ])('that is %s decodes as %s', (_label, text, expectedStatus) => {
    expect(decodeSharePayload(text).status).toBe(expectedStatus);
    expect(isSharePayload(text)).toBe(expectedStatus !== 'foreign');
  });

  it.each([
    { name: '  ' },
    { name: 'x'.repeat(201) },
    { servings: 0 },
    { servings: 101 },
    { cookedGrams: 0 },
    { cookedGrams: 1 },
    { ingredients: [] },
    { ingredients: [['Lentils', 0, 200, 10, 22, 8]] },
    { ingredients: [['Lentils', 5001, 200, 10, 22, 8]] },
    { ingredients: [['Lentils', 100, 901, 10, 22, 8]] },
    { ingredients: [['Lentils', 100, 200, -1, 22, 8]] },
    { ingredients: [['Lentils', 100, 200, 60, 50, 10]] },
    { ingredients: [['Lentils', '100', 200, 10, 22, 8]] },
    { ingredients: [['Lentils', 100, 200]] },
  ])('is damaged if its recipe has %j', (fields) => {
    const text = createPayloadText('recipe', { ...RECIPE_DATA, ...fields });

    expect(decodeSharePayload(text)).toEqual({ status: 'damaged' });
  });

  it.each([
    { packSize: 0 },
    { packSize: 50_001 },
    { sizeUnit: 'oz' },
    { servingsPerPack: 0.5 },
    { packsInStock: -1 },
    { food: { ...FOOD_DATA, per100: [530, 60, 50, 10] } },
    { food: { ...FOOD_DATA, barcode: 'abc' } },
    { food: { ...FOOD_DATA, servingSize: 0 } },
    {
      food: {
        ...FOOD_DATA,
        portions: [
          ['pot', 1],
          ['pot', 2],
        ],
      },
    },
  ])('is damaged if its pantry item has %j', (fields) => {
    const text = createPayloadText('pantry', { ...PANTRY_DATA, ...fields });

    expect(decodeSharePayload(text)).toEqual({ status: 'damaged' });
  });

  it('has its barcode normalised', () => {
    const food = { ...FOOD_DATA, barcode: '036000291452' };

    expect(decodeSharePayload(createPayloadText('pantry', { ...PANTRY_DATA, food }))).toMatchObject(
      { content: { food: { barcode: '0036000291452' } } },
    );
  });

  it('cannot choose an id', () => {
    const text = createPayloadText('recipe', { ...RECIPE_DATA, id: buildRecipe().id });

    expect(decodeSharePayload(text)).toEqual(decodeSharePayload(recipeText));
  });
});
