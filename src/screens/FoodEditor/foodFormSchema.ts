import { z } from 'zod';

import { optionalBarcodeSchema } from '../../components/form/barcodeSchema';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../../components/form/fieldSchemas';
import { preserveUnchanged } from '../../components/form/preserveUnchanged';
import type { FoodDraft } from '../../domain/foodDraft';
import { hasImpossibleComposition } from '../../domain/foodValidation';
import { MAX_PORTION_NAME_LENGTH, MAX_QUANTITY } from '../../domain/limits';
import { getMaxLabelValue, type LabelNutrient } from '../../domain/nutritionLabel';
import { MAX_PACK_SIZE } from '../../domain/pantry';
import { foodSchema, type Food } from '../../domain/records/food';
import { getText } from '../../localization/text';
import type { FoodInput } from '../../services/foods/saveFood';
import { getLabelFormat, readNutrients, type FoodFormValues } from './foodFormValues';

const SIZE_RULES = { isPositive: true, max: MAX_QUANTITY };
const PACK_SIZE_RULES = { isPositive: true, max: MAX_PACK_SIZE };

const foodInputSchema = foodSchema.partial({ id: true });

const portionsSchema = z
  .array(
    z.object({
      name: createTextSchema(MAX_PORTION_NAME_LENGTH),
      amount: createNumberSchema(SIZE_RULES),
    }),
  )
  .superRefine((portions, context) =>
    portions.forEach(({ name }, index) => {
      if (portions.findIndex((portion) => portion.name === name) === index) return;
      const message = getText('foodEditor.errors.duplicatePortion');
      context.addIssue({ code: 'custom', path: [index, 'name'], message });
    }),
  );

/** The limits are per 100, so they scale with the label's format. */
function createLabelSchema(values: FoodFormValues) {
  const format = getLabelFormat(values);
  const getRules = (nutrient: LabelNutrient) => ({
    max: format ? getMaxLabelValue(nutrient, format) : Infinity,
  });
  return z.object({
    kcal100: createNumberSchema(getRules('kcal100')),
    fat100: createNumberSchema(getRules('fat100')),
    carbs100: createNumberSchema(getRules('carbs100')),
    protein100: createNumberSchema(getRules('protein100')),
    sugar100: createOptionalNumberSchema(getRules('sugar100')),
    fibre100: createOptionalNumberSchema(getRules('fibre100')),
  });
}

/** A built-in food that is edited, or a product without its barcode, becomes the user's own. */
function resolveSource(food: FoodInput, draft: FoodDraft): Food['source'] {
  if (food.source !== 'database') return food.source;
  if (draft.barcode) return food.barcode ? 'database' : 'custom';
  const uneditedFood = foodInputSchema.safeParse({ ...draft, favourite: food.favourite }).data;
  return JSON.stringify(food) === JSON.stringify(uneditedFood) ? 'database' : 'custom';
}

/** The schema is specific to `values`, because several rules depend on other fields. */
export function createFoodFormSchema(values: FoodFormValues, draft: FoodDraft) {
  return z
    .object({
      name: createTextSchema(),
      brand: createOptionalTextSchema(),
      barcode: optionalBarcodeSchema,
      basis: foodSchema.shape.basis,
      isPerServing: z.boolean(),
      energyUnit: z.enum(['kcal', 'kj']),
      label: createLabelSchema(values),
      servingSize: values.isPerServing
        ? createNumberSchema(SIZE_RULES)
        : createOptionalNumberSchema(SIZE_RULES),
      packSize: createOptionalNumberSchema(PACK_SIZE_RULES),
      portions: portionsSchema,
      favourite: z.boolean(),
    })
    .transform((fields) => ({
      ...fields,
      ...readNutrients(values, draft),
      id: draft.id,
      category: draft.category,
      source: draft.source ?? 'custom',
      servingSize: preserveUnchanged(fields.servingSize, draft.servingSize),
      packSize: preserveUnchanged(fields.packSize, draft.packSize),
      portions: fields.portions.map(({ name, amount }) => {
        const original = draft.portions?.find((portion) => portion.name === name);
        return { name, amount: preserveUnchanged(amount, original?.amount) };
      }),
    }))
    .transform((fields): FoodInput => {
      const food = foodInputSchema.parse(fields);
      return { ...food, source: resolveSource(food, draft) };
    })
    .refine((food) => !hasImpossibleComposition(food), { path: ['composition'] });
}
