import { createIngredient } from '../../src/domain/recipes';
import type { Recipe } from '../../src/domain/records/recipe';
import {
  decodeSharePayload,
  encodeSharePayload,
  type SharedContent,
} from '../../src/domain/sharePayload';
import { buildIngredient, buildRecipe } from './builders';

const ACCENTED_NAMES = [
  'Crème fraîche épaisse',
  'Jalapeño chillies, sliced',
  'Gruyère, finely grated',
  'Pâté de campagne',
  'Açaí purée, unsweetened',
  'Würstchen, geräuchert',
  'Piment d’Espelette',
  'Jamón ibérico de bellota',
  'Bœuf haché, 5 % fat',
  'Échalotes rosées',
  'Smörgåsgurka, drained',
  'Żurek starter',
  'Phở noodles, cooked',
  'Pão de queijo',
  'Müsli ohne Zucker',
  'Céleri-rave, peeled',
  'Rødkål, shredded',
  'Şehriye pilavı',
  'Comté, aged 18 months',
  'Pimentón de la Vera',
];

/** Twenty ingredients with accented names, and decimals in every value. */
export function buildAccentedRecipe() {
  return buildRecipe({
    name: 'Crêpes à la façon de Zoë',
    servings: 6,
    cookedGrams: 2450,
    ingredients: ACCENTED_NAMES.map((name, index) =>
      createIngredient(name, 112.5 + index, {
        kcal100: 231.57 + index,
        protein100: 12.34,
        carbs100: 23.45,
        fat100: 10.67,
      }),
    ),
  });
}

/** Its payload has 2,015 of the 2,048 bytes that are allowed. */
export function buildRecipeNearSizeLimit() {
  const name = 'Red lentils, '.repeat(15).trim();
  return buildRecipe({ ingredients: Array(9).fill(buildIngredient({ name })) });
}

export function encodeText(content: SharedContent): string {
  const payload = encodeSharePayload(content);
  if (payload.status !== 'ok') throw new Error(`encodeSharePayload returned ${payload.status}`);
  return payload.text;
}

/** Returns `content` as the receiving device decodes it. */
export function transferContent<Content extends SharedContent>(content: Content): Content {
  const payload = decodeSharePayload(encodeText(content));
  if (payload.status !== 'ok') throw new Error(`decodeSharePayload returned ${payload.status}`);
  return payload.content as Content;
}

export function transferRecipe(recipe: Recipe) {
  return transferContent({ type: 'recipe', recipe }).recipe;
}
