import type { MealTextSegment } from '../../domain/mealText/parseMealText';
import { isMeasureUnit } from '../../domain/mealText/units';
import type { Food } from '../../domain/records/food';
import { splitIntoStems, splitIntoWords } from '../../domain/words';
import type { FoodSearch } from './foodSearch';
import { isExactMatch } from './matchQuality';
import { getHeadStem } from './stemWeights';

/** The spaces at both ends make a substring search match whole words only. */
function toPhrase(text: string): string {
  return ` ${splitIntoWords(text).join(' ')} `;
}

function containsPhrase({ name, brand }: Food, text: string): boolean {
  return toPhrase(`${brand ?? ''} ${name}`).includes(toPhrase(text));
}

function containsStems(text: string, subtext: string): boolean {
  const stems = splitIntoStems(text);
  return splitIntoStems(subtext).every((stem) => stems.includes(stem));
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

/** True for "soup, tomato" and "cheese, feta", which name the kind of food first. */
function isInvertedName({ name, category }: Food, query: string, nextQuery: string): boolean {
  const namesKind = containsStems(`${getHeadStem(name)} ${category}`, query);
  return namesKind && containsStems(name, nextQuery);
}

/** True for "fish" and a food in `en:fishes`. */
function isInCategory({ category }: Food, query: string): boolean {
  const categoryStems = splitIntoStems(category?.replace('en:', '') ?? '');
  return categoryStems.join() === splitIntoStems(query).join();
}

async function findExactMatch(foodSearch: FoodSearch, query: string) {
  return (await foodSearch.findMatches(query)).find(isExactMatch);
}

/** Tells a description ("egg, boiled") from a second food ("egg, toast"). */
async function describesSameFood(foodSearch: FoodSearch, query: string, nextQuery: string) {
  const joinedQuery = `${query}, ${nextQuery}`;
  const joinedMatches = await foodSearch.findMatches(joinedQuery);
  if (joinedMatches.length === 0) return false;

  const nextMatch = await findExactMatch(foodSearch, nextQuery);
  // "Bread, egg" is in the table, but someone who types two foods' names means both.
  const isAmbiguous = nextMatch && (await findExactMatch(foodSearch, query));
  const startsName = joinedMatches.some(
    (match) =>
      toPhrase(match.food.name).startsWith(toPhrase(joinedQuery)) &&
      (!isAmbiguous || (isExactMatch(match) && match.food.name.includes(','))),
  );
  if (startsName) return true;
  if (containsStems(query, nextQuery) || containsStems(nextQuery, query)) return false;
  if (!nextMatch || isInCategory(nextMatch.food, query)) return true;
  return joinedMatches.some(
    (match) => isExactMatch(match) && isInvertedName(match.food, query, nextQuery),
  );
}

function joinPair(first: MealTextSegment, second: MealTextSegment): MealTextSegment {
  return {
    text: `${first.text}, ${second.text}`,
    query: [first.query, second.query].filter(Boolean).join(', '),
    typedAmount: first.typedAmount ?? second.typedAmount,
  };
}

/** Drops a category from the query, so that "fruit, apple" is not "Fruit butters, apple". */
async function joinDescription(
  foodSearch: FoodSearch,
  first: MealTextSegment,
  second: MealTextSegment,
) {
  const joined = joinPair(first, second);
  const match = first.query && second.query && (await findExactMatch(foodSearch, second.query));
  if (!match || !isInCategory(match.food, first.query)) return joined;
  const isName = await findExactMatch(foodSearch, joined.query);
  return isName ? joined : { ...joined, query: second.query };
}

async function canJoin(foodSearch: FoodSearch, first: MealTextSegment, second: MealTextSegment) {
  if (first.typedAmount && second.typedAmount) return false;
  // An amount on its own belongs to its neighbour: "rice, 150 g".
  if (!first.query || !second.query) return true;
  const startsWithAmount = second.typedAmount && !second.text.startsWith(second.query);
  return !startsWithAmount && describesSameFood(foodSearch, first.query, second.query);
}

/** A long name from the table can list foods: "Soup, chicken, canned, chunky". */
async function isLongName(foodSearch: FoodSearch, text: string): Promise<boolean> {
  const foods = await foodSearch.search(text);
  return foods.some((food) => containsPhrase(food, text));
}

/** Returns `segments` as one if they are a long name, with at most one amount before or after it. */
async function joinLongName(foodSearch: FoodSearch, segments: MealTextSegment[]) {
  const joined = segments.reduce(joinPair);
  const { text } = joined;
  if (await isLongName(foodSearch, text)) return { text, query: text, typedAmount: null };

  const amountCount = segments.filter(({ typedAmount }) => typedAmount).length;
  const hasOuterAmount = segments[0]?.typedAmount ?? segments.at(-1)?.typedAmount;
  const isName =
    amountCount === 1 &&
    hasOuterAmount &&
    joined.query.split(', ').length > 2 &&
    (await isLongName(foodSearch, joined.query));
  return isName ? joined : null;
}

/** Uses the foods that exist to settle what the parser cannot: returns one segment per food. */
export async function joinSegments(
  foodSearch: FoodSearch,
  segments: MealTextSegment[],
): Promise<MealTextSegment[]> {
  const longName = segments.length > 2 && (await joinLongName(foodSearch, segments));
  if (longName) return [longName];

  const joinedSegments: MealTextSegment[] = [];
  for (const parsedSegment of segments) {
    const segment = await removeAmountInName(foodSearch, parsedSegment);
    const previous = joinedSegments.at(-1);
    if (previous && (await canJoin(foodSearch, previous, segment))) {
      joinedSegments.splice(-1, 1, await joinDescription(foodSearch, previous, segment));
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}
