import type { Basis } from '../../src/domain/records/fields';
import type { Product } from '../../src/services/openFoodFacts/results';

/** All products and brands are invented. The prefix 2 is reserved for in-store barcodes. */
export const SAMPLE_BARCODES = {
  greekYoghurt: '2000000000015',
  skyr: '2000000000022',
  oatDrink: '2000000000039',
  granola: '2000000000046',
  /** Has a name and sizes, and no nutrients. */
  missingNutrients: '2000000000053',
  /** Has protein 10, carbs 20 and fat 5, and no energy. */
  missingEnergy: '2000000000060',
  /** Has its kilojoules in the kcal field. */
  implausibleEnergy: '2000000000312',
  /** Belongs to no sample product. */
  unknown: '2000000009995',
};

type SampleRow = [
  barcode: string,
  name: string,
  brand: string,
  per100: [kcal: number, protein: number, carbs: number, fat: number, sugar: number],
  servingSize: number,
  packSize: number,
];

function createProducts(category: string, basis: Basis, rows: SampleRow[]): Product[] {
  return rows.map(([barcode, name, brand, per100, servingSize, packSize]) => {
    const [kcal100, protein100, carbs100, fat100, sugar100] = per100;
    const nutrients = { kcal100, protein100, carbs100, fat100, sugar100 };
    return { barcode, name, brand, basis, ...nutrients, servingSize, packSize, category };
  });
}

// prettier-ignore
export const SAMPLE_PRODUCTS: Product[] = [
  ...createProducts('en:yogurts', 'g', [
    [SAMPLE_BARCODES.greekYoghurt, 'Greek style yoghurt', 'Meadowbrook', [120, 4.5, 5, 9, 5], 150, 500],
    [SAMPLE_BARCODES.skyr, 'Natural skyr yoghurt', 'Fjellby', [63, 11, 4, 0.2, 4], 150, 450],
    ['2000000000077', 'Strained yoghurt 0%', 'Meadowbrook', [55, 10.3, 3, 0.1, 3], 170, 500],
    ['2000000000084', 'Strawberry yoghurt', 'Meadowbrook', [95, 3.8, 13.5, 2.8, 12.9], 125, 125],
    ['2000000000091', 'Vanilla protein yoghurt', 'Fjellby', [72, 10, 6.5, 0.4, 5.8], 200, 200],
    ['2000000000107', 'Natural whole milk yoghurt', 'Meadowbrook', [76, 4.6, 5.6, 3.9, 5.6], 150, 500],
    ['2000000000114', 'Plain soya yoghurt', 'Greenfold', [46, 4, 2.1, 2.3, 2.1], 125, 500],
    ['2000000000121', 'Coconut yoghurt', 'Greenfold', [152, 1.2, 6, 13.6, 1.4], 100, 350],
    ['2000000000138', 'Honey yoghurt', 'Meadowbrook', [138, 3.7, 14.6, 7.2, 14], 150, 450],
    ['2000000000145', 'Blueberry skyr yoghurt', 'Fjellby', [74, 9.4, 8.2, 0.2, 7.6], 150, 150],
    ['2000000000152', 'Peach low-fat yoghurt', 'Meadowbrook', [78, 4.1, 12.6, 1.2, 12], 125, 500],
    ['2000000000169', 'Raspberry yoghurt', 'Meadowbrook', [97, 3.9, 13.8, 2.8, 13], 125, 125],
    ['2000000000176', 'Lemon curd yoghurt', 'Meadowbrook', [158, 3.3, 17.4, 8.3, 16.5], 150, 150],
    ['2000000000183', 'Rhubarb yoghurt', 'Meadowbrook', [101, 4, 12.4, 3.8, 11.9], 150, 450],
    ['2000000000190', 'Black cherry yoghurt', 'Meadowbrook', [104, 3.7, 15.2, 3, 14.4], 150, 450],
    ['2000000000206', 'Mango kefir yoghurt', 'Fjellby', [82, 5, 9.8, 2.4, 9.1], 175, 350],
    ['2000000000213', 'Goat’s milk yoghurt', 'Highcroft', [94, 5.3, 4.2, 6.2, 3.2], 125, 450],
    ['2000000000220', 'Sheep’s milk yoghurt', 'Highcroft', [92, 5.2, 4.8, 5.8, 3.4], 125, 450],
    ['2000000000237', 'Oat yoghurt', 'Greenfold', [83, 1.5, 11, 3.5, 4.5], 100, 400],
    ['2000000000244', 'Hazelnut yoghurt', 'Highcroft', [118, 4.4, 13.6, 5, 13], 150, 150],
    ['2000000000251', 'Lactose-free yoghurt', 'Meadowbrook', [58, 5, 6, 1.5, 6], 150, 400],
    ['2000000000268', 'Coffee skyr yoghurt', 'Fjellby', [76, 9.5, 8.6, 0.3, 8], 150, 150],
  ]),
  ...createProducts('en:plant-based-milk-alternatives', 'ml', [
    [SAMPLE_BARCODES.oatDrink, 'Oat drink', 'Greenfold', [46, 1, 6.7, 1.5, 4.1], 250, 1000],
    ['2000000000275', 'Unsweetened soya drink', 'Greenfold', [33, 3.3, 0.5, 1.9, 0.3], 250, 1000],
    ['2000000000282', 'Almond drink', 'Greenfold', [24, 0.5, 2.6, 1.2, 2.4], 250, 1000],
  ]),
  ...createProducts('en:breakfast-cereals', 'g', [
    [SAMPLE_BARCODES.granola, 'Honey and almond granola', 'Millrace', [448, 10, 61, 17, 19], 45, 500],
    ['2000000000299', 'Bran flakes', 'Millrace', [358, 11, 66, 2.4, 14], 30, 750],
    ['2000000000305', 'Protein granola', 'Millrace', [430, 24, 43, 16, 9], 45, 400],
    [SAMPLE_BARCODES.implausibleEnergy, 'Fruit muesli', 'Millrace', [1510, 9, 64, 6, 21], 45, 750],
  ]),
  {
    barcode: SAMPLE_BARCODES.missingNutrients,
    name: 'Seeded rye crackers',
    brand: 'Millrace',
    basis: 'g',
    servingSize: 25,
    packSize: 200,
  },
  {
    barcode: SAMPLE_BARCODES.missingEnergy,
    name: 'Chicken and barley salad',
    brand: 'Highcroft',
    basis: 'g',
    protein100: 10,
    carbs100: 20,
    fat100: 5,
    packSize: 280,
  },
];
