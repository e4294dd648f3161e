export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type Macro = (typeof MACROS)[number];

export const KCAL_PER_GRAM: Record<Macro, number> = { protein: 4, carbs: 4, fat: 9 };
export const KJ_PER_KCAL = 4.184;

/** Energy in kcal and the rest in grams. Null means unknown, never zero. */
export interface Nutrients {
  kcal: number;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
  fibre: number | null;
  sugar: number | null;
}

export function calculateMacroKcal(grams: Record<Macro, number>): number {
  return MACROS.reduce((kcal, macro) => kcal + grams[macro] * KCAL_PER_GRAM[macro], 0);
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  const scaleValue = (value: number | null) => (value === null ? null : value * factor);
  return {
    kcal: nutrients.kcal * factor,
    protein: scaleValue(nutrients.protein),
    carbs: scaleValue(nutrients.carbs),
    fat: scaleValue(nutrients.fat),
    fibre: scaleValue(nutrients.fibre),
    sugar: scaleValue(nutrients.sugar),
  };
}

/** Sums the known values. A nutrient is null only if it is unknown in every item. */
export function sumNutrients(items: readonly Partial<Nutrients>[]): Nutrients {
  function sumKnownValues(key: keyof Nutrients): number | null {
    const values = items.flatMap((item) => item[key] ?? []);
    if (values.length === 0 && items.length > 0) return null;
    return values.reduce((sum, value) => sum + value, 0);
  }
  return {
    kcal: sumKnownValues('kcal') ?? 0,
    protein: sumKnownValues('protein'),
    carbs: sumKnownValues('carbs'),
    fat: sumKnownValues('fat'),
    fibre: sumKnownValues('fibre'),
    sugar: sumKnownValues('sugar'),
  };
}
