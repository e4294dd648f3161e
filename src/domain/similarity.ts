import type { ComparedFood } from './comparison';
import { splitIntoStems } from './words';

type Composition = Pick<ComparedFood, 'name' | 'protein100' | 'carbs100' | 'fat100'>;

// A distance is the summed difference in protein, carbs and fat, in grams per 100.
const MAX_SAME_KIND_DISTANCE = 30;
const MAX_LIGHT_VERSION_DISTANCE_WITHOUT_FAT = 15;
const MAX_DUPLICATE_DISTANCE = 1.5;
/** Foods of different kinds may differ by this distance, plus a share of their dry matter. */
const OTHER_KIND_BASE_DISTANCE = 8;
const OTHER_KIND_DRY_MATTER_SHARE = 0.2;
const DISTANCE_PENALTY = 2;

// An overlap is the share of two names that is common, from 0 to 100.
const MIN_SAME_KIND_OVERLAP = 45;
const MAX_VAGUE_STEM_OVERLAP = 25;

function createStemSet(words: string): ReadonlySet<string> {
  return new Set(splitIntoStems(words));
}

/** Sharing only one of these says little: "Flat white" and "Egg white". */
const VAGUE_STEMS = createStemSet(
  'beverage black dessert drink food green meal mix red sauce snack stick white',
);
const LIGHT_STEMS = createStemSet('diet free lean light lighter lite low reduced');
const RAW_STEMS = createStemSet('raw uncooked unprepared');
const COOKED_STEMS = createStemSet(
  'baked boiled braised broiled cooked fried grilled roasted steamed stewed',
);
/** Close to meat or milk in composition, but no substitute for them. */
const SPECIALITY_STEMS = createStemSet(
  'brain giblets gizzard human liver lung mechanically pancreas spleen thymus tongue tripe',
);

/** Categories whose members cannot replace each other, such as ketchup and soy sauce. */
const MIXED_CATEGORIES = new Set([
  'en:alcoholic-beverages',
  'en:baby-foods',
  'en:beverages',
  'en:condiments',
  'en:dairies',
  'en:desserts',
  'en:groceries',
  'en:meals',
  'en:pastries',
  'en:plant-based-foods',
  'en:plant-based-foods-and-beverages',
  'en:sauces',
  'en:snacks',
  'en:spices',
  'en:sweetened-beverages',
  'en:unsweetened-beverages',
  'en:vegetables',
]);

export function isSpecificCategory(category: string | null): category is string {
  return category !== null && !MIXED_CATEGORIES.has(category);
}

/** What `stem` adds to the overlap of two names, given its weight in each. */
export function calculateStemOverlap(stem: string, firstWeight: number, secondWeight: number) {
  const overlap = Math.min(firstWeight, secondWeight);
  return VAGUE_STEMS.has(stem) ? Math.min(overlap, MAX_VAGUE_STEM_OVERLAP) : overlap;
}

export function isSameKindOverlap(nameOverlap: number): boolean {
  return nameOverlap >= MIN_SAME_KIND_OVERLAP;
}

function calculateDistance(first: Composition, second: Composition): number {
  return (
    Math.abs(first.protein100 - second.protein100) +
    Math.abs(first.carbs100 - second.carbs100) +
    Math.abs(first.fat100 - second.fat100)
  );
}

function calculateDryMatter({ protein100, carbs100, fat100 }: Composition): number {
  return protein100 + carbs100 + fat100;
}

function hasAnyStem({ name }: Composition, stems: ReadonlySet<string>): boolean {
  return splitIntoStems(name).some((stem) => stems.has(stem));
}

function hasConflictingNames(first: Composition, second: Composition): boolean {
  return (
    (hasAnyStem(first, RAW_STEMS) && hasAnyStem(second, COOKED_STEMS)) ||
    (hasAnyStem(first, COOKED_STEMS) && hasAnyStem(second, RAW_STEMS)) ||
    hasAnyStem(first, SPECIALITY_STEMS) !== hasAnyStem(second, SPECIALITY_STEMS)
  );
}

/** Light mayonnaise is far from mayonnaise, but only in fat. */
function areLightAndRegular(first: Composition, second: Composition): boolean {
  const distanceWithoutFat = calculateDistance({ ...first, fat100: second.fat100 }, second);
  return (
    distanceWithoutFat <= MAX_LIGHT_VERSION_DISTANCE_WITHOUT_FAT &&
    hasAnyStem(first.fat100 < second.fat100 ? first : second, LIGHT_STEMS)
  );
}

/**
 * True if the same weight of either food can replace the other, which rules out dry rice for
 * cooked rice. Foods of the same kind, such as two yoghurts, may differ more than others.
 */
export function areInterchangeable(
  first: Composition,
  second: Composition,
  isSameKind: boolean,
): boolean {
  const distance = calculateDistance(first, second);
  const dryMatter = Math.min(calculateDryMatter(first), calculateDryMatter(second));
  const isClose = isSameKind
    ? distance <= MAX_SAME_KIND_DISTANCE || areLightAndRegular(first, second)
    : distance <= OTHER_KIND_BASE_DISTANCE + OTHER_KIND_DRY_MATTER_SHARE * dryMatter;
  return isClose && !hasConflictingNames(first, second);
}

/** Higher is more alike. */
export function calculateSimilarity(
  first: Composition,
  second: Composition,
  nameOverlap: number,
): number {
  return nameOverlap - DISTANCE_PENALTY * calculateDistance(first, second);
}

export function hasSameComposition(first: Composition, second: Composition): boolean {
  return calculateDistance(first, second) <= MAX_DUPLICATE_DISTANCE;
}

/** An ingredient can be a copy of a food without having its id. */
export function isSameFood(subject: ComparedFood, food: ComparedFood): boolean {
  return (
    subject.id === food.id ||
    (subject.name === food.name &&
      subject.brand === food.brand &&
      hasSameComposition(subject, food))
  );
}
