import { z } from 'zod';

export const estimateRequestSchema = z
  .object({
    text: z.string().trim().min(3).max(500).optional(),
    imageBase64: z.base64().min(1).optional().describe('A JPEG, without a `data:` prefix.'),
  })
  .refine(
    ({ text, imageBase64 }) => (text === undefined) !== (imageBase64 === undefined),
    'Expected exactly one of text and imageBase64',
  )
  .meta({ id: 'EstimateRequest', description: 'Exactly one of `text` and `imageBase64`.' });

/** It has no `id`, which would turn it into a `$ref` in the schema that the model receives. */
export const mealEstimateSchema = z.object({
  ingredients: z
    .array(
      z.object({
        name: z.string().trim().min(1).max(200),
        grams: z.number().positive().max(5000),
        kcal: z.number().nonnegative(),
        protein: z.number().nonnegative(),
        carbs: z.number().nonnegative(),
        fat: z.number().nonnegative(),
      }),
    )
    .max(100),
});

export type EstimateRequest = z.infer<typeof estimateRequestSchema>;
export type MealEstimate = z.infer<typeof mealEstimateSchema>;
