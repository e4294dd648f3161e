import { decode } from 'html-entities';
import { z } from 'zod';

import { normalizeBarcode } from '../../domain/barcode';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { KJ_PER_KCAL } from '../../domain/nutrition';
import { BASES, type Basis } from '../../domain/records/fields';
import type { Food } from '../../domain/records/food';

type ProductField = Exclude<keyof Food, 'id' | 'portions' | 'source' | 'favourite'>;

/** Unknown values are undefined. Known values are as published, so they may be out of range. */
export type ParsedProduct = { [Field in ProductField]?: NonNullable<Food[Field]> };

type RawFields = Record<string, unknown>;

const LANGUAGE_PREFIX = /^[a-z]{2}:/;
const CANONICAL_CATEGORY = /^en:(?!null$)[a-z0-9-]+$/;

const rawFieldsSchema = z.record(z.string(), z.unknown()).catch({});

function parseNumber(value: unknown): number | undefined {
  const isNumericText = typeof value === 'string' && /^\s*-?\d*[.,]?\d+\s*$/.test(value);
  const number = isNumericText ? Number(value.replace(',', '.')) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : undefined;
}

function parseText(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  return decode(value).replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH) || undefined;
}

function parseUnit(value: unknown): Basis | undefined {
  return BASES.find((basis) => basis === value);
}

/** A size of 0, or in a unit other than g or ml, is unknown. */
function parseSize(quantity: unknown, unit: unknown): number | undefined {
  const size = parseNumber(quantity);
  return size !== undefined && size > 0 && (!unit || parseUnit(unit)) ? size : undefined;
}

/** A product has comma-separated names; a search hit has an array of names or tag ids. */
function parseBrand(brands: unknown): string | undefined {
  const brand = parseText(Array.isArray(brands) ? brands[0] : parseText(brands)?.split(',')[0]);
  if (!brand || !LANGUAGE_PREFIX.test(brand)) return brand;
  return brand
    .replace(LANGUAGE_PREFIX, '')
    .split('-')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** Category tags run from general to specific. Free-text tags cannot be searched reliably. */
function parseCategory(fields: RawFields): string | undefined {
  return [fields.categories_tags ?? fields.categories, fields.compared_to_category]
    .flat()
    .map(parseText)
    .filter((tag) => tag !== undefined && CANONICAL_CATEGORY.test(tag))
    .pop();
}

function parseBasis(fields: RawFields): Basis {
  if (fields.nutrition_data_per === '100ml') return 'ml';
  return parseUnit(fields.product_quantity_unit) ?? parseUnit(fields.serving_quantity_unit) ?? 'g';
}

/** Reads only the as-sold `_100g` keys, which mean per 100 g or per 100 ml. */
function parseNutrients(nutriments: RawFields): ParsedProduct {
  const readNutrient = (name: string) => parseNumber(nutriments[`${name}_100g`]);
  const kilojoules = readNutrient('energy-kj') ?? readNutrient('energy');
  return {
    kcal100:
      readNutrient('energy-kcal') ??
      (kilojoules === undefined ? undefined : kilojoules / KJ_PER_KCAL),
    protein100: readNutrient('proteins'),
    carbs100: readNutrient('carbohydrates') ?? readNutrient('carbohydrates-total'),
    fat100: readNutrient('fat'),
    fibre100: readNutrient('fiber'),
    sugar100: readNutrient('sugars'),
  };
}

/** Parses an API v2 product or a search hit, and never throws. `language` is an ISO 639-1 code. */
export function parseProduct(product: unknown, language?: string): ParsedProduct {
  const fields = rawFieldsSchema.parse(product);
  const hasNoNutritionData = fields.no_nutrition_data === 'on' || fields.no_nutrition_data === true;
  const names = [
    language && fields[`product_name_${language}`],
    fields.product_name,
    fields.product_name_en,
    fields.generic_name,
  ];
  return {
    name: names.map(parseText).find(Boolean),
    brand: parseBrand(fields.brands),
    barcode: normalizeBarcode(parseText(fields.code) ?? '') ?? undefined,
    basis: parseBasis(fields),
    ...parseNutrients(hasNoNutritionData ? {} : rawFieldsSchema.parse(fields.nutriments)),
    servingSize: parseSize(fields.serving_quantity, fields.serving_quantity_unit),
    packSize: parseSize(fields.product_quantity, fields.product_quantity_unit),
    category: parseCategory(fields),
  };
}
