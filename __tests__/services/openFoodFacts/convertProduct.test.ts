import { deriveProductId } from '../../../src/domain/ids';
import { convertProduct } from '../../../src/services/openFoodFacts/convertProduct';
import type { Product } from '../../../src/services/openFoodFacts/results';

const PRODUCT: Product = {
  barcode: '5012345678900',
  name: 'Barley salad',
  basis: 'g',
  kcal100: 170,
  protein100: 10,
  carbs100: 20,
  fat100: 5,
};

describe('convertProduct', () => {
  it('converts a complete product to a food whose id derives from the barcode', () => {
    expect(convertProduct(PRODUCT)).toMatchObject({
      status: 'found',
      food: {
        ...PRODUCT,
        id: deriveProductId(PRODUCT.barcode),
        source: 'database',
        sugar100: null,
      },
    });
  });

  it('offers 165 kcal for review when only the energy is missing', () => {
    expect(convertProduct({ ...PRODUCT, kcal100: undefined })).toMatchObject({
      draft: { kcal100: 165, reason: 'calculated_energy' },
    });
  });

  it.each(['name', 'protein100', 'carbs100', 'fat100'])('leaves a missing %s unknown', (field) => {
    expect(convertProduct({ ...PRODUCT, [field]: undefined })).toMatchObject({
      draft: { [field]: undefined, reason: 'missing_values' },
    });
  });

  it.each([
    { kcal100: 901 },
    { kcal100: 0 },
    { fat100: -1 },
    { sugar100: 120 },
    { kcal100: 530, protein100: 60, carbs100: 50, fat100: 10 },
  ])('returns a draft that keeps the implausible values %j', (values) => {
    expect(convertProduct({ ...PRODUCT, ...values })).toMatchObject({
      draft: { ...values, reason: 'implausible_values' },
    });
  });

  it('accepts the small energy mismatch of a beer', () => {
    const beer = { ...PRODUCT, kcal100: 42, protein100: 0.4, carbs100: 3.2, fat100: 0 };
    expect(convertProduct(beer).status).toBe('found');
  });
});
