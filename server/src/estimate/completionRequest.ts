import { z } from 'zod';
import { type EstimateRequest, mealEstimateSchema } from './schemas.js';

const MAX_OUTPUT_TOKEN_COUNT = 2048;

/** Inlined, because llama.cpp mishandles nested `$ref`. */
const OUTPUT_SCHEMA = z.toJSONSchema(mealEstimateSchema, { reused: 'inline' });

/** It repeats the schema: `response_format` constrains the output, but the model never reads it. */
const SYSTEM_PROMPT = [
  'You estimate the nutrition of one meal from its description or photo.',
  'Split the meal into its ingredients, including likely cooking oil and sauces.',
  'Assume a typical restaurant portion unless an amount is given.',
  'For each ingredient give its weight in grams as served, and the kcal and the grams of protein, carbs and fat in that weight, not per 100 g.',
  'Name the ingredients briefly, in the language of the description.',
  'If there is no food or drink, return an empty ingredients array.',
  `Answer only with JSON that matches this schema: ${JSON.stringify(OUTPUT_SCHEMA)}`,
].join('\n');

function buildUserContent({ text, imageBase64 }: EstimateRequest) {
  if (imageBase64 === undefined) {
    return text;
  }
  return [
    { type: 'text', text: 'Estimate the meal in this photo.' },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${imageBase64}` } },
  ];
}

export function buildCompletionRequest(request: EstimateRequest, model: string | undefined) {
  return {
    model,
    temperature: 0,
    max_tokens: MAX_OUTPUT_TOKEN_COUNT,
    messages: [
      { role: 'system', content: SYSTEM_PROMPT },
      { role: 'user', content: buildUserContent(request) },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'meal_estimate', strict: true, schema: OUTPUT_SCHEMA },
    },
  };
}
