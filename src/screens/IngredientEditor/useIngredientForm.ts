import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { convertToUnit, toBasisQuantity, type AmountUnit } from '../../domain/amounts';
import { MAX_QUANTITY } from '../../domain/limits';
import { MACROS } from '../../domain/nutrition';
import {
  findIngredientProblem,
  resizeIngredient,
  type IngredientDraft,
} from '../../domain/recipes';
import { formatGrams, formatInputNumber, parseInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

export const NUTRIENT_FIELDS = ['kcal', ...MACROS] as const;
export type NutrientField = (typeof NUTRIENT_FIELDS)[number];

const quantitySchema = createNumberSchema({ isPositive: true, max: MAX_QUANTITY });
/** The upper limits depend on the weight, so `findIngredientProblem` applies them. */
const nutrientSchema = createNumberSchema({ max: Infinity });

const fieldsSchema = z.object({
  name: createTextSchema(),
  quantity: quantitySchema,
  kcal: nutrientSchema,
  protein: nutrientSchema,
  carbs: nutrientSchema,
  fat: nutrientSchema,
});

function formatNutrient(ingredient: IngredientDraft, field: NutrientField): string {
  return formatInputNumber(ingredient[field], field === 'kcal' ? 0 : 1);
}

export type IngredientForm = ReturnType<typeof useIngredientForm>;

/** The fields show rounded text; the result is scaled from unrounded values. */
export function useIngredientForm(original: IngredientDraft, basisUnit: AmountUnit) {
  const [unit, setUnit] = useState(basisUnit);
  const [isQuantityTyped, setIsQuantityTyped] = useState(false);
  // The values that a new weight scales. Impossible ones lose their weight, so it can be corrected.
  const [reference, setReference] = useState<IngredientDraft>(() =>
    findIngredientProblem(original) === 'impossibleValues'
      ? { ...original, grams: null }
      : original,
  );

  function calculateIngredient(quantityText: string, quantityUnit: AmountUnit): IngredientDraft {
    const quantity = quantitySchema.safeParse(quantityText).data;
    if (quantity === undefined) return reference;
    return resizeIngredient(reference, toBasisQuantity({ ...quantityUnit, quantity }));
  }

  const formSchema = fieldsSchema.transform(({ name, quantity }, context) => {
    const grams = toBasisQuantity({ ...unit, quantity });
    const ingredient = { ...resizeIngredient(reference, grams), name };
    if (grams > MAX_QUANTITY) {
      const max = formatGrams(MAX_QUANTITY);
      const message = getText('ingredientEditor.errors.tooHeavy', { max });
      context.addIssue({ code: 'custom', path: ['quantity'], message });
    } else if (findIngredientProblem(ingredient)) {
      const values = { grams: formatGrams(grams, 1) };
      const message = getText('ingredientEditor.errors.impossibleValues', values);
      context.addIssue({ code: 'custom', path: ['quantity'], message });
    }
    return ingredient;
  });

  const form = useForm({
    resolver: zodResolver(formSchema),
    reValidateMode: 'onSubmit',
    defaultValues: {
      name: original.name,
      quantity: formatInputNumber(original.grams),
      kcal: formatNutrient(original, 'kcal'),
      protein: formatNutrient(original, 'protein'),
      carbs: formatNutrient(original, 'carbs'),
      fat: formatNutrient(original, 'fat'),
    },
  });
  const quantityText = useWatch({ control: form.control, name: 'quantity' });
  const ingredient = calculateIngredient(quantityText, unit);

  function showAmount(text: string, quantityUnit: AmountUnit): void {
    form.clearErrors('quantity');
    form.setValue('quantity', text, { shouldDirty: true });
    const scaledIngredient = calculateIngredient(text, quantityUnit);
    for (const field of NUTRIENT_FIELDS) {
      form.setValue(field, formatNutrient(scaledIngredient, field), { shouldDirty: true });
    }
  }

  function changeQuantity(text: string): void {
    setIsQuantityTyped(true);
    showAmount(text, unit);
  }

  /** A typed number stays, so "2" followed by "slice" means 2 slices. A prefilled one is converted. */
  function changeUnit(nextUnit: AmountUnit): void {
    const amount = { ...unit, quantity: parseInputNumber(quantityText) ?? 1 };
    const convertedText = formatInputNumber(convertToUnit(amount, nextUnit).quantity);
    setUnit(nextUnit);
    showAmount(isQuantityTyped ? quantityText : convertedText, nextUnit);
  }

  function changeNutrient(field: NutrientField, text: string): void {
    form.clearErrors([field, 'quantity']);
    form.setValue(field, text, { shouldDirty: true });
    const value = parseInputNumber(text) ?? ingredient[field];
    setReference({ ...ingredient, grams: reference.grams && ingredient.grams, [field]: value });
  }

  const isScaling = reference.grams !== null;
  return { form, ingredient, unit, isScaling, changeQuantity, changeUnit, changeNutrient };
}
