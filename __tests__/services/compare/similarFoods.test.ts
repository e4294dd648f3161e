import type { ComparedFood } from '../../../src/domain/comparison';
import { ProRequiredError } from '../../../src/services/billing/entitlement';
import { listSimilarFoods } from '../../../src/services/compare/similarFoods';
import { searchGenericFoods } from '../../../src/services/foodSearch/searchGenericFoods';
import { buildComparedFood, type MacrosPer100 } from '../../support/buildComparedFood';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { createProServices } from '../../support/proServices';
import { storeRecords } from '../../support/storedRecords';

const YOGHURT = buildComparedFood('Creamy yoghurt', [4.2, 5, 9.5]);

let services: TestServices;

beforeEach(async () => {
  services = await createProServices();
});

async function listNames(subject: ComparedFood): Promise<string[]> {
  return (await listSimilarFoods(services, subject)).map(({ name }) => name);
}

describe('built-in foods', () => {
  it.each([
    ['greek yoghurt', /yog|kefir/i, 'Yoghurt, plain, low fat'],
    ['whole milk', /^(?!.*(dry|human)).*milk/i, 'Skimmed milk'],
    ['white rice', /^(?!.*(dry|raw)).*rice/i, 'Brown rice, cooked'],
    ['mayonnaise', /mayonnaise/i, 'Mayonnaise, light'],
    ['chicken breast', /^(?!.*raw).*(chicken|turkey)/i, 'Turkey breast, roasted'],
    ['cola', /cola|soda|tonic|ginger ale/i, 'Diet cola'],
    ['onion', /onion/i, 'Spring onion (scallion)'],
  ])('for "%s" all match %s and include "%s"', async (query, pattern, expectedName) => {
    const names = await listNames(searchGenericFoods(query)[0]!);

    expect(names).toContain(expectedName);
    expect(names.filter((name) => !pattern.test(name))).toEqual([]);
  });

  it.each<[string, MacrosPer100, RegExp]>([
    ['Skyr natural', [11, 4, 0.2], /yog|kefir/i],
    ['Yoghurt dressing', [2, 8, 10], /dressing/i],
    ['Lean beef mince', [21.5, 0, 5], /beef mince/i],
    ['Oat drink', [1, 6.7, 1.5], /^(?!.*canned).*(almond|coconut|rice|soya?) ?milk/i],
    ['Rice', [7, 80, 0.7], /rice.*(dry|raw|uncooked)/i],
    ['Chocolate corn cakes', [7, 72, 14], /(corn|rice) cake/i],
    ['Oatcakes', [11, 58, 18], /cracker/i],
    ['Cheese spread', [12, 6, 16], /^(?!.*ham).*(cheese|brie|ricotta|feta|mozzarella)/i],
  ])('for the uncategorised "%s" %j all match %s', async (name, macros, pattern) => {
    const names = await listNames(buildComparedFood(name, macros));

    expect(names.length).toBeGreaterThan(0);
    expect(names.filter((listedName) => !pattern.test(listedName))).toEqual([]);
  });

  it('are found by the category of a product with a foreign name', async () => {
    const product = buildComparedFood('Erdnuss creamy', [25, 14, 48], {
      category: 'en:peanut-butters',
    });

    expect(await listNames(product)).toContain('Peanut butter, crunchy');
  });

  it.each<[string, MacrosPer100]>([
    ['Flat white', [2.5, 3.6, 2.4]],
    ['Pizza dough', [8, 40, 6]],
    ['Chocolate rice cakes', [7, 66, 20]],
  ])('are not found for "%s" by one shared word', async (name, macros) => {
    expect(await listNames(buildComparedFood(name, macros))).toEqual([]);
  });

  it('are replaced by the copy that the user has edited', async () => {
    const [genericFood] = await listSimilarFoods(services, YOGHURT);
    await storeRecords(services, 'food', [
      { ...genericFood!, name: 'My yoghurt', source: 'custom' },
    ]);

    const foods = await listSimilarFoods(services, YOGHURT);

    expect(foods.filter(({ id }) => id === genericFood!.id)).toMatchObject([
      { name: 'My yoghurt' },
    ]);
  });
});

describe("the user's foods", () => {
  it.each<[string, MacrosPer100, boolean]>([
    ['Strawberry yoghurt', [4, 13, 3], true],
    ['Skyr natural', [11, 4, 0.2], true],
    ['Yoghurt-coated raisins', [4, 72, 15], false],
    ['Yoghurt protein powder', [78, 6, 4], false],
    ['Yoghurt dressing', [2, 8, 10], false],
    ['Chicken soup', [3, 5, 4], false],
  ])('"%s" %j is listed for a yoghurt: %s', async (name, macros, isListed) => {
    await storeRecords(services, 'food', [buildComparedFood(name, macros)]);

    expect((await listNames(YOGHURT)).includes(name)).toBe(isListed);
  });

  it('match by name when the built-in table has nothing like them', async () => {
    await storeRecords(services, 'food', [buildComparedFood('Light halloumi', [25, 2, 15])]);

    expect(await listNames(buildComparedFood('Halloumi', [22, 2, 25]))).toEqual(['Light halloumi']);
  });

  it('omit the compared food, also when an ingredient lacks its id', async () => {
    await storeRecords(services, 'food', [YOGHURT]);

    expect(await listNames({ ...YOGHURT, id: null })).not.toContain(YOGHURT.name);
  });
});

it('rejects for a free user', async () => {
  await expect(listSimilarFoods(await createTestServices(), YOGHURT)).rejects.toThrow(
    ProRequiredError,
  );
});
