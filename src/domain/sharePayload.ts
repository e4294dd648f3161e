import { z } from 'zod';

import {
  encodePantryData,
  encodeRecipeData,
  pantryDataSchema,
  recipeDataSchema,
  type SharedPantryItem,
  type SharedRecipe,
} from './sharePayloadData';

const PAYLOAD_VERSION = 1;
const MAX_PAYLOAD_BYTES = 2048;

export type SharedContent =
  { type: 'recipe'; recipe: SharedRecipe } | ({ type: 'pantry' } & SharedPantryItem);

export type EncodedPayload = { status: 'ok'; text: string } | { status: 'tooLarge' | 'invalid' };

export type DecodedPayload =
  { status: 'ok'; content: SharedContent } | { status: 'foreign' | 'newer' | 'damaged' };

/** Identifies one of our payloads that is cut off or otherwise not valid JSON. */
const PAYLOAD_PREFIX_PATTERN = /^\{"version":\d+,"type":"(recipe|pantry)"/;

const envelopeSchema = z.object({
  version: z.number(),
  type: z.string(),
  data: z.unknown().optional(),
});

const payloadSchema = z.union([
  z
    .object({ type: z.literal('recipe'), data: recipeDataSchema })
    .transform(({ type, data }) => ({ type, recipe: data })),
  z
    .object({ type: z.literal('pantry'), data: pantryDataSchema })
    .transform(({ type, data }) => ({ type, ...data })),
]);

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** `text` is untrusted: the result has passed the same limits as typed input. */
export function decodeSharePayload(text: string): DecodedPayload {
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: PAYLOAD_PREFIX_PATTERN.test(text) ? 'damaged' : 'foreign' };

  const isKnownType = envelope.type === 'recipe' || envelope.type === 'pantry';
  // A later version can add types, and keeps the `data` field.
  if (envelope.version > PAYLOAD_VERSION && (isKnownType || envelope.data !== undefined)) {
    return { status: 'newer' };
  }
  if (!isKnownType) return { status: 'foreign' };
  if (envelope.version !== PAYLOAD_VERSION || countUtf8Bytes(text) > MAX_PAYLOAD_BYTES) {
    return { status: 'damaged' };
  }
  const content = payloadSchema.safeParse(envelope).data;
  return content ? { status: 'ok', content } : { status: 'damaged' };
}

/** True also for a damaged or newer payload, which the import preview explains. */
export function isSharePayload(text: string): boolean {
  return decodeSharePayload(text).status !== 'foreign';
}

/** Returns `invalid` for content that the receiving device would reject. */
export function encodeSharePayload(content: SharedContent): EncodedPayload {
  const data =
    content.type === 'recipe' ? encodeRecipeData(content.recipe) : encodePantryData(content);
  const text = JSON.stringify({ version: PAYLOAD_VERSION, type: content.type, data });
  if (countUtf8Bytes(text) > MAX_PAYLOAD_BYTES) return { status: 'tooLarge' };
  if (decodeSharePayload(text).status !== 'ok') return { status: 'invalid' };
  return { status: 'ok', text };
}
