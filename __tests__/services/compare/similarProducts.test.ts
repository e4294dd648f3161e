import type { ComparedFood } from '../../../src/domain/comparison';
import { deriveProductId } from '../../../src/domain/ids';
import { ProRequiredError } from '../../../src/services/billing/entitlement';
import { searchSimilarProducts } from '../../../src/services/compare/similarProducts';
import type { Product } from '../../../src/services/openFoodFacts/results';
import { buildComparedFood, type MacrosPer100 } from '../../support/buildComparedFood';
import type { TestServices } from '../../support/createTestServices';
import { createProServices } from '../../support/proServices';
import { storeRecords } from '../../support/storedRecords';

const YOGHURT = buildComparedFood('Yaourt grec', [4, 5, 9], { category: 'en:greek-style-yogurts' });
const SKYR_HIT = buildHit('20000011', 'Skyr', [11, 4, 0]);

let services: TestServices;
let searchCategory: jest.SpyInstance;

function buildHit(barcode: string, name: string, macros: MacrosPer100): Product {
  const { kcal100, protein100, carbs100, fat100 } = buildComparedFood(name, macros);
  return { barcode, name, basis: 'g', kcal100, protein100, carbs100, fat100 };
}

async function searchWithHits(subject: ComparedFood, hits: Product[]) {
  searchCategory.mockResolvedValue({ status: 'ok', hits, hasNextPage: false });
  const result = await searchSimilarProducts(services, subject);
  if (result.status !== 'ok') throw new Error(`The search failed with reason=${result.reason}`);
  return result;
}

async function listNames(subject: ComparedFood, hits: Product[]): Promise<string[]> {
  return (await searchWithHits(subject, hits)).foods.map(({ name }) => name);
}

beforeEach(async () => {
  services = await createProServices();
  searchCategory = jest.spyOn(services.openFoodFacts, 'searchCategory');
});

describe('searchSimilarProducts', () => {
  it.each([
    ['its own category', YOGHURT, [['en:greek-style-yogurts']]],
    ['the category of its name', buildComparedFood('Skyr', [11, 4, 0]), [['en:yogurts']]],
    ['nothing if it has neither', buildComparedFood('Zzyzx', [5, 20, 5]), []],
  ])('searches a food by %s', async (_title, subject, expectedCalls) => {
    await searchSimilarProducts(services, subject);

    expect(searchCategory.mock.calls).toEqual(expectedCalls);
  });

  it.each<[string, Product]>([
    ['without nutrients', { barcode: '20000028', name: 'Yaourt' }],
    ['with kilojoules as kcal', { ...SKYR_HIT, barcode: '20000028', kcal100: 251 }],
    ['of another composition', buildHit('20000028', 'Yaourt en poudre', [35, 50, 2])],
  ])('omits a hit %s', async (_title, hit) => {
    expect(await listNames(YOGHURT, [hit, SKYR_HIT])).toEqual(['Skyr']);
  });

  it('omits the compared product', async () => {
    const subject = { ...YOGHURT, id: deriveProductId(SKYR_HIT.barcode) };

    expect(await listNames(subject, [SKYR_HIT])).toEqual([]);
  });

  it('requires a matching name in a mixed category', async () => {
    const ketchup = buildComparedFood('Ketchup', [1, 25, 0], { category: 'en:sauces' });
    const hits = [
      buildHit('20000011', 'Sweet chilli sauce', [1, 30, 0]),
      buildHit('20000028', 'Tomato ketchup', [1, 12, 0]),
    ];

    expect(await listNames(ketchup, hits)).toEqual(['Tomato ketchup']);
  });

  it("prefers the user's saved version of a product", async () => {
    const savedFood = buildComparedFood('My skyr', [10, 4, 0], { barcode: SKYR_HIT.barcode });
    await storeRecords(services, 'food', [savedFood]);

    expect(await listNames(YOGHURT, [SKYR_HIT])).toEqual(['My skyr']);
  });

  it('reports why the search failed', async () => {
    services.network.setOnline(false);

    expect(await searchSimilarProducts(services, YOGHURT)).toEqual({
      status: 'failed',
      reason: 'offline',
    });
  });

  it('rejects without a request after Pro has expired', async () => {
    services.clock.advanceDays(400);

    await expect(searchSimilarProducts(services, YOGHURT)).rejects.toThrow(ProRequiredError);
    expect(searchCategory).not.toHaveBeenCalled();
  });
});

describe('hits without nutrients', () => {
  const PRODUCT = { ...YOGHURT, barcode: '20000004' };
  const FAGE_HIT = { barcode: '20000028', name: 'Total 0%' };
  const YAOURT_HIT = { barcode: '20000035', name: 'Yaourt grec nature' };

  it("in a product's own category are offered, closest name first", async () => {
    const { incompleteHits } = await searchWithHits(PRODUCT, [FAGE_HIT, SKYR_HIT, YAOURT_HIT]);

    expect(incompleteHits).toEqual([YAOURT_HIT, FAGE_HIT]);
  });

  it('need a matching name for a food without a barcode', async () => {
    const { incompleteHits } = await searchWithHits(YOGHURT, [FAGE_HIT, YAOURT_HIT]);

    expect(incompleteHits).toEqual([YAOURT_HIT]);
  });

  it('omit the compared product', async () => {
    const hit = { barcode: PRODUCT.barcode, name: PRODUCT.name };

    expect((await searchWithHits(PRODUCT, [hit])).incompleteHits).toEqual([]);
  });

  it('fill the list to 8 products without a product read', async () => {
    const readProduct = jest.spyOn(services.openFoodFacts, 'readProduct');
    const hits = Array.from({ length: 99 }, (_, index) => ({
      ...FAGE_HIT,
      barcode: String(30_000_000 + index),
    }));

    const { incompleteHits } = await searchWithHits(PRODUCT, [...hits, SKYR_HIT]);

    expect(incompleteHits).toEqual(hits.slice(0, 7));
    expect(readProduct).not.toHaveBeenCalled();
  });
});
