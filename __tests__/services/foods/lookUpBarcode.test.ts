import {
  createOpenFoodFactsStandIn,
  type OpenFoodFactsMode,
} from '../../../dev/standIns/openFoodFacts';
import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import { listSavedFoods } from '../../../src/db/repositories/foods';
import { deriveProductId } from '../../../src/domain/ids';
import type { Food } from '../../../src/domain/records/food';
import { lookUpBarcode, resolveSearchHit } from '../../../src/services/foods/lookUpBarcode';
import type { ProductResult } from '../../../src/services/openFoodFacts/results';
import { buildFood } from '../../support/builders';
import { createSeededDatabase } from '../../support/createSeededDatabase';

const { oatDrink, missingNutrients, unknown } = SAMPLE_BARCODES;
const UPC_E = '04252614';
const EXPANDED_UPC_E = '0042100005264';
const NUTRIENTS = { kcal100: 40, protein100: 0, carbs100: 10, fat100: 0 };

async function createServices(mode: OpenFoodFactsMode = 'ok', foods: Food[] = []) {
  const database = await createSeededDatabase('food', foods);
  return { database, openFoodFacts: createOpenFoodFactsStandIn(() => mode) };
}

describe('lookUpBarcode', () => {
  it('finds a product with its serving, pack size, basis and category', async () => {
    expect(await lookUpBarcode(await createServices(), oatDrink)).toMatchObject({
      food: {
        id: deriveProductId(oatDrink),
        servingSize: 250,
        packSize: 1000,
        basis: 'ml',
        category: 'en:plant-based-milk-alternatives',
      },
    });
  });

  it('does not save a product that is only looked up', async () => {
    const services = await createServices();
    await lookUpBarcode(services, oatDrink);

    expect(await services.database.read(listSavedFoods)).toEqual([]);
  });

  it.each(['ok', 'offline'] as const)('prefers a saved food in mode %s', async (mode) => {
    const food = buildFood({ barcode: oatDrink });
    const services = await createServices(mode, [food]);

    expect(await lookUpBarcode(services, oatDrink)).toEqual({ status: 'found', food });
  });

  it.each([
    ['ok', 'not_found'],
    ['offline', 'offline'],
    ['unavailable', 'unavailable'],
  ] as const)('in mode %s drafts an unknown barcode with reason %s', async (mode, reason) => {
    expect(await lookUpBarcode(await createServices(mode), unknown)).toEqual({
      status: 'draft',
      draft: { barcode: unknown, reason },
    });
  });

  it('finds a food saved under the expanded form of a UPC-E code', async () => {
    const food = buildFood({ barcode: EXPANDED_UPC_E });

    expect(await lookUpBarcode(await createServices('ok', [food]), UPC_E)).toMatchObject({ food });
  });

  it('reads a UPC-E code as scanned, then expanded', async () => {
    const services = await createServices();
    const readProduct = jest.fn<Promise<ProductResult>, [string]>();
    services.openFoodFacts.readProduct = readProduct.mockResolvedValue({ status: 'not_found' });

    await lookUpBarcode(services, UPC_E);

    expect(readProduct.mock.calls).toEqual([[UPC_E], [EXPANDED_UPC_E]]);
  });

  it('does not reuse the id of a food whose barcode was edited', async () => {
    const editedFood = buildFood({ id: deriveProductId(oatDrink), barcode: unknown });

    expect(await lookUpBarcode(await createServices('ok', [editedFood]), oatDrink)).toMatchObject({
      food: { name: 'Oat drink', id: expect.not.stringMatching(editedFood.id) },
    });
  });
});

describe('resolveSearchHit', () => {
  it('prefers the product’s values to the hit’s', async () => {
    const hit = { barcode: oatDrink, name: 'Oat drink', basis: 'g', ...NUTRIENTS } as const;

    expect(await resolveSearchHit(await createServices(), hit)).toMatchObject({
      food: { kcal100: 46 },
    });
  });

  it('drafts a product that lacks nutrients', async () => {
    expect(
      await resolveSearchHit(await createServices(), { barcode: missingNutrients }),
    ).toMatchObject({ draft: { name: 'Seeded rye crackers', reason: 'missing_values' } });
  });

  it('uses a complete hit when the read fails', async () => {
    const hit = { barcode: oatDrink, name: 'Oat drink', basis: 'g', ...NUTRIENTS } as const;

    expect(await resolveSearchHit(await createServices('unavailable'), hit)).toMatchObject({
      food: NUTRIENTS,
    });
  });

  it('drafts an incomplete hit with the reason that the read failed', async () => {
    const hit = { barcode: oatDrink, name: 'Oat drink' };

    expect(await resolveSearchHit(await createServices('unavailable'), hit)).toMatchObject({
      draft: { ...hit, reason: 'unavailable' },
    });
  });
});
