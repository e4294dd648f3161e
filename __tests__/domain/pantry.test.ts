import {
  calculateStockFraction,
  countPacks,
  createPantryDraft,
  isLowStock,
} from '../../src/domain/pantry';
import { buildFood, buildPantryItem } from '../support/builders';

describe('stock', () => {
  it.each([
    { packsInStock: 0, packCount: 0, fraction: 0 },
    { packsInStock: 1 - 1 / 3 - 1 / 3 - 1 / 3, packCount: 0, fraction: 0 },
    { packsInStock: 0.5, packCount: 1, fraction: 0.5 },
    { packsInStock: 1.75, packCount: 2, fraction: 0.875 },
    { packsInStock: 2.000001, packCount: 2, fraction: 1 },
    { packsInStock: 3, packCount: 3, fraction: 1 },
  ])('counts $packsInStock as $packCount packs', ({ packsInStock, packCount, fraction }) => {
    const pantryItem = buildPantryItem({ packsInStock });

    expect(countPacks(pantryItem)).toBe(packCount);
    expect(calculateStockFraction(pantryItem)).toBe(fraction);
  });

  it.each([
    [0.25, true],
    [0.26, false],
    [1.1, false],
  ])('with %d packs has isLowStock=%s', (packsInStock, expected) => {
    expect(isLowStock(buildPantryItem({ packsInStock }))).toBe(expected);
  });
});

describe('createPantryDraft', () => {
  const previousPack = { packSize: 750, sizeUnit: 'ml', servingsPerPack: 50 } as const;

  it.each([
    { packSize: 1000, servingSize: 250, servingsPerPack: 4 },
    { packSize: 100, servingSize: 150, servingsPerPack: 1 },
    { packSize: 500, servingSize: null, servingsPerPack: null },
    { packSize: null, servingSize: 30, servingsPerPack: null },
  ])(
    'gives $servingsPerPack servings for a pack of $packSize and a serving of $servingSize',
    ({ packSize, servingSize, servingsPerPack }) => {
      const draft = createPantryDraft(buildFood({ basis: 'ml', packSize, servingSize }), null);

      expect(draft).toEqual({ packSize, sizeUnit: 'ml', servingsPerPack, packsInStock: 1 });
    },
  );

  it('prefers the pack that was entered before', () => {
    const draft = createPantryDraft(buildFood({ packSize: 750, servingSize: 10 }), previousPack);

    expect(draft).toEqual({ ...previousPack, packsInStock: 1 });
  });

  it('ignores the previous pack once the food has another pack size', () => {
    expect(createPantryDraft(buildFood({ packSize: 500 }), previousPack).packSize).toBe(500);
  });
});
