import { parseMealText, type MealTextSegment } from '../../domain/mealText/parseMealText';
import { applyPortionInQuery } from '../../domain/mealText/typedAmount';
import type { Food } from '../../domain/records/food';
import type { FoodSearch } from './foodSearch';
import { joinSegments } from './joinSegments';
import { findClosestMatch } from './matchQuality';

export interface MealTextPart extends MealTextSegment {
  /** Best first; empty when nothing matches. */
  foods: Food[];
}

/** The first food is logged without being picked, so "2 eggs" must not be a recent egg curry. */
async function resolveSegment(
  foodSearch: FoodSearch,
  { text, query, typedAmount }: MealTextSegment,
): Promise<MealTextPart> {
  const matches = await foodSearch.findMatches(query);
  const closestFood = findClosestMatch(matches)?.food;
  if (!closestFood) return { text, query, typedAmount, foods: [] };

  return {
    text,
    query,
    typedAmount: typedAmount && applyPortionInQuery(closestFood, query, typedAmount),
    foods: [closestFood, ...matches.map(({ food }) => food).filter((food) => food !== closestFood)],
  };
}

/** Digits on their own are the start of a name such as "7up". */
function isOrdinaryQuery({ text, typedAmount }: MealTextSegment): boolean {
  return typedAmount === null || /^\d+$/.test(text);
}

/**
 * Resolves the search box's text into one part per food. An ordinary query gives one part without
 * an amount, and blank text gives none.
 */
export async function resolveMealText(
  foodSearch: FoodSearch,
  text: string,
  decimalSeparator: string,
): Promise<MealTextPart[]> {
  const segments = await joinSegments(foodSearch, parseMealText(text, decimalSeparator));
  const onlySegment = segments.length === 1 ? segments[0] : undefined;
  if (onlySegment && isOrdinaryQuery(onlySegment)) {
    const query = onlySegment.query || onlySegment.text;
    return [
      { text: onlySegment.text, query, typedAmount: null, foods: await foodSearch.search(query) },
    ];
  }
  const parts = await Promise.all(segments.map((segment) => resolveSegment(foodSearch, segment)));
  if (parts.length <= 1 || parts.some(({ foods }) => foods.length > 0)) return parts;

  // Text without any match is not a meal. As one query, it can be searched online or created.
  const query = text.trim();
  return [{ text: query, query, typedAmount: null, foods: [] }];
}
