import fc from 'fast-check';

import { parseProduct } from '../../../src/services/openFoodFacts/parseProduct';

describe('parseProduct', () => {
  it('maps a complete product to the fields of a food', () => {
    const product = parseProduct({
      code: '036000291452',
      product_name: 'Oat drink',
      brands: 'Acme, Acme Group',
      nutriments: {
        'energy-kcal_100g': 46,
        proteins_100g: 1,
        carbohydrates_100g: '6.7',
        fat_100g: 1.5,
        fiber_100g: 0,
        sugars_100g: 4,
      },
      serving_quantity: '250',
      product_quantity: 1000,
      product_quantity_unit: 'ml',
      categories_tags: ['en:beverages', 'en:oat-based-drinks'],
    });

    expect(product).toEqual({
      name: 'Oat drink',
      brand: 'Acme',
      barcode: '0036000291452',
      basis: 'ml',
      kcal100: 46,
      protein100: 1,
      carbs100: 6.7,
      fat100: 1.5,
      fibre100: 0,
      sugar100: 4,
      servingSize: 250,
      packSize: 1000,
      category: 'en:oat-based-drinks',
    });
  });

  it.each(['energy_100g', 'energy-kj_100g'])('converts 418.4 kJ in %s to 100 kcal', (key) => {
    expect(parseProduct({ nutriments: { [key]: 418.4 } }).kcal100).toBeCloseTo(100);
  });

  it.each([undefined, null, '', ' ', 'traces', true, []])(
    'treats a fat of %j as unknown',
    (fat) => {
      expect(parseProduct({ nutriments: { fat_100g: fat } }).fat100).toBeUndefined();
    },
  );

  it('ignores prepared, per-serving and unsuffixed values', () => {
    const nutriments = { fat_prepared_100g: 2, fat_serving: 3, fat: 4, fat_value: 4 };
    expect(parseProduct({ nutriments }).fat100).toBeUndefined();
  });

  it('falls back to total carbohydrates without subtracting fibre', () => {
    const nutriments = { 'carbohydrates-total_100g': 60, fiber_100g: 10 };
    expect(parseProduct({ nutriments }).carbs100).toBe(60);
  });

  it.each([
    ['on', undefined],
    ['off', 2],
    ['', 2],
  ])('with no_nutrition_data %j reads a fat of %s', (flag, expected) => {
    const product = parseProduct({ no_nutrition_data: flag, nutriments: { fat_100g: 2 } });
    expect(product.fat100).toBe(expected);
  });

  it.each([
    [{ nutrition_data_per: '100ml', product_quantity_unit: 'g' }, 'ml'],
    [{ nutrition_data_per: '100g', product_quantity_unit: 'ml' }, 'ml'],
    [{ product_quantity_unit: 'g', serving_quantity_unit: 'ml' }, 'g'],
    [{ serving_quantity_unit: 'ml' }, 'ml'],
    [{}, 'g'],
  ])('derives the basis of %j as %s', (fields, expected) => {
    expect(parseProduct(fields).basis).toBe(expected);
  });

  it.each([{ serving_quantity: 0 }, { serving_quantity: 350, serving_quantity_unit: 'kj' }])(
    'treats the serving of %j as unknown',
    (fields) => {
      expect(parseProduct(fields).servingSize).toBeUndefined();
    },
  );

  it.each([
    [{ product_name: 'Yaourt', product_name_de: 'Joghurt' }, 'Joghurt'],
    [{ product_name: ' ', product_name_en: 'Yoghurt' }, 'Yoghurt'],
    [{ generic_name: 'Salt &amp; vinegar' }, 'Salt & vinegar'],
  ])('names %j as %j for a German user', (fields, expected) => {
    expect(parseProduct(fields, 'de').name).toBe(expected);
  });

  it('converts a brand tag id to a name', () => {
    expect(parseProduct({ brands: ['xx:acme-foods'] }).brand).toBe('Acme Foods');
  });

  it('prefers the comparison category', () => {
    const fields = { categories: ['en:dairies', 'en:skyrs'], compared_to_category: 'en:yogurts' };
    expect(parseProduct(fields).category).toBe('en:yogurts');
  });

  it('returns no NaN and never throws, whatever the values', () => {
    const values = fc.anything();
    const nutriments = fc.oneof(values, fc.record({ fat_100g: values, energy_100g: values }));
    const products = fc.record({ code: values, brands: values, categories: values, nutriments });
    fc.assert(
      fc.property(fc.oneof(values, products), (product) => {
        expect(Object.values(parseProduct(product))).not.toContainEqual(NaN);
      }),
      { seed: 1 },
    );
  });
});
