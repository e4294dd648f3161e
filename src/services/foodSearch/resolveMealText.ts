import { parseMealText, type MealTextSegment } from '../../domain/mealText/parseMealText';
import { isMeasureUnit } from '../../domain/mealText/units';
import type { Food } from '../../domain/records/food';
import { splitIntoStems, splitIntoWords } from '../../domain/words';
import type { FoodSearch } from './foodSearch';
import { findClosestMatch, isExactMatch } from './matchQuality';
import { getHeadStem } from './stemWeights';

export interface MealTextPart extends MealTextSegment {
  /** Best first; empty when nothing matches. */
  foods: Food[];
}

function containsPhrase({ name, brand }: Food, text: string): boolean {
  const joinWords = (words: string) => ` ${splitIntoWords(words).join(' ')} `;
  return joinWords(`${brand ?? ''} ${name}`).includes(joinWords(text));
}

/** Drops an amount that is part of a food's name: "7 up", "3 musketeers", "Large fries". */
async function removeAmountInName(foodSearch: FoodSearch, segment: MealTextSegment) {
  const { text, query, typedAmount } = segment;
  if (!typedAmount || !query || isMeasureUnit(typedAmount.unit ?? '')) return segment;

  const [match] = await foodSearch.findMatches(text, 1);
  const isName =
    match && (containsPhrase(match.food, text) || (/\d/.test(text) && isExactMatch(match)));
  return isName ? { text, query: text, typedAmount: null } : segment;
}

/** Tells a description ("egg, boiled", "soup, tomato") from a second food ("egg, toast"). */
async function describesSameFood(foodSearch: FoodSearch, query: string, nextQuery: string) {
  const stems = splitIntoStems(query);
  if (splitIntoStems(nextQuery).some((stem) => stem === stems.at(-1))) return false;

  const joinedMatch = findClosestMatch(await foodSearch.findMatches(`${query}, ${nextQuery}`));
  if (!joinedMatch) return false;
  const nextMatch = (await foodSearch.findMatches(nextQuery)).find(isExactMatch);
  if (!nextMatch || nextMatch.food.id === joinedMatch.food.id) return true;
  return isExactMatch(joinedMatch) && stems.includes(getHeadStem(joinedMatch.food.name) ?? '');
}

function joinPair(first: MealTextSegment, second: MealTextSegment): MealTextSegment {
  return {
    text: `${first.text}, ${second.text}`,
    query: [first.query, second.query].filter(Boolean).join(', '),
    typedAmount: first.typedAmount ?? second.typedAmount,
  };
}

async function canJoin(foodSearch: FoodSearch, first: MealTextSegment, second: MealTextSegment) {
  if (first.typedAmount && second.typedAmount) return false;
  // An amount on its own belongs to its neighbour: "rice, 150 g".
  if (!first.query || !second.query) return true;
  const startsWithAmount = second.typedAmount && !second.text.startsWith(second.query);
  return !startsWithAmount && describesSameFood(foodSearch, first.query, second.query);
}

/** A long name from the table can list foods: "Soup, chicken, canned, chunky". */
async function isFullName(foodSearch: FoodSearch, segments: MealTextSegment[]) {
  if (segments.length < 3) return false;
  const text = segments.map((segment) => segment.text).join(', ');
  return (await foodSearch.search(text)).some((food) => containsPhrase(food, text));
}

async function joinSegments(foodSearch: FoodSearch, segments: MealTextSegment[]) {
  if (await isFullName(foodSearch, segments)) {
    const text = segments.map((segment) => segment.text).join(', ');
    return [{ text, query: text, typedAmount: null }];
  }
  const joinedSegments: MealTextSegment[] = [];
  for (const parsedSegment of segments) {
    const segment = await removeAmountInName(foodSearch, parsedSegment);
    const previous = joinedSegments.at(-1);
    if (previous && (await canJoin(foodSearch, previous, segment))) {
      joinedSegments.splice(-1, 1, joinPair(previous, segment));
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}

/** The first food is logged without being picked, so "2 eggs" must not be a recent egg curry. */
async function searchClosestFirst(foodSearch: FoodSearch, query: string): Promise<Food[]> {
  const matches = await foodSearch.findMatches(query);
  const closestMatch = findClosestMatch(matches);
  const otherMatches = matches.filter((match) => match !== closestMatch);
  return closestMatch ? [closestMatch, ...otherMatches].map(({ food }) => food) : [];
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
  const [firstSegment] = segments;
  if (segments.length === 1 && firstSegment) {
    // Digits on their own are the start of a name such as "7up".
    const isOrdinaryQuery = !firstSegment.typedAmount || /^\d+$/.test(firstSegment.text);
    if (isOrdinaryQuery) {
      const query = firstSegment.query || firstSegment.text;
      return [{ ...firstSegment, query, typedAmount: null, foods: await foodSearch.search(query) }];
    }
  }
  return Promise.all(
    segments.map(async (segment) => ({
      ...segment,
      foods: await searchClosestFirst(foodSearch, segment.query),
    })),
  );
}
