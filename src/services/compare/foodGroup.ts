import type { ComparedFood } from '../../domain/comparison';
import { areInterchangeable, isSameKindOverlap, isSpecificCategory } from '../../domain/similarity';
import { loadGenericFoodTable } from '../foodSearch/genericFoods';
import { matchGenericNames, sortMatches } from './matchNames';

/** "Tuna chunks in spring water" overlaps little with "Tuna steak", but contains "Tuna". */
const MIN_REFERENCE_COVERAGE = 55;

/**
 * Compound names whose words suggest another kind of food: an oat drink would be closest to
 * porridge, a chocolate rice cake to chocolate cake, and pizza dough to pizza.
 */
const COMPOUND_NAME_GROUPS: (FoodGroup & { pattern: RegExp })[] = [
  {
    pattern:
      /\b(?:almond|cashew|coconut|oat|plant|rice|soya?)(?: based)? (?:drink|milks?$|milk alternative)/i,
    category: 'en:milk-substitutes',
    kindName: 'plant based milk',
  },
  { pattern: /\b(?:corn|rice) ?cakes?\b/i, category: 'en:snacks', kindName: 'rice cake' },
  { pattern: /\boat ?cakes?\b/i, category: 'en:crackers', kindName: 'crackers' },
  {
    pattern: /\bpizza (?:base|crust|dough)s?\b/i,
    category: 'en:pizza-dough',
    kindName: 'pizza dough',
  },
  { pattern: /\bcheese spreads?\b/i, category: 'en:cheeses', kindName: 'cream cheese' },
];

export interface FoodGroup {
  /** An Open Food Facts tag. The built-in table uses the same tags. */
  category: string;
  /** The text that placed the food in `category`: its name, or the name of its own category. */
  kindName: string;
}

/** "en:greek-style-yogurts" gives "greek style yogurts". */
function getCategoryName(category: string): string {
  return category.replace(/^[a-z]{2}:/, '').replaceAll('-', ' ');
}

/**
 * Takes the category of the built-in food that is closest in name and composition. A product's own
 * category counts as a second name, because its name may be a brand or in another language.
 */
export function findFoodGroup(food: ComparedFood): FoodGroup | null {
  const { name, category } = food;
  const hasCategory = isSpecificCategory(category);
  if (hasCategory && loadGenericFoodTable().categories.includes(category)) {
    return { category, kindName: name };
  }

  const kindNames = hasCategory ? [getCategoryName(category), name] : [name];
  const compoundGroup = COMPOUND_NAME_GROUPS.find(({ pattern }) =>
    kindNames.some((kindName) => pattern.test(kindName)),
  );
  if (compoundGroup) return compoundGroup;

  const references = kindNames
    .flatMap((kindName) => matchGenericNames(kindName).map((match) => ({ ...match, kindName })))
    .filter(
      ({ nameOverlap, coverage }) =>
        isSameKindOverlap(nameOverlap) || coverage >= MIN_REFERENCE_COVERAGE,
    );
  const reference = sortMatches(food, references).find((match) =>
    areInterchangeable(food, match.food, isSameKindOverlap(match.nameOverlap)),
  );
  return reference?.food.category
    ? { category: reference.food.category, kindName: reference.kindName }
    : null;
}
