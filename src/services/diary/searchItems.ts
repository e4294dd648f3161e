import { listRecipes } from '../../db/repositories/recipes';
import type { Amount } from '../../domain/amounts';
import type { LogItem } from '../../domain/logItems';
import { resolveTypedAmount, type TypedAmount } from '../../domain/mealText/typedAmount';
import { getFoodSearch } from '../foodSearch/foodSearch';
import { matchesQuery } from '../foodSearch/matchesQuery';
import { resolveMealText } from '../foodSearch/resolveMealText';
import type { Services } from '../services';
import { attachLastAmounts, toFoodItem, toRecipeItem } from './itemLists';

export interface ItemMatch {
  item: LogItem;
  /** The typed amount, or the last one if none was typed. Null if the typed one does not apply. */
  amount: Amount | null;
}

/** One food of the search text, with its matches, best first. */
export interface SearchPart {
  text: string;
  query: string;
  typedAmount: TypedAmount | null;
  matches: ItemMatch[];
}

export interface SearchResult {
  text: string;
  parts: SearchPart[];
}

const MAX_RECIPE_MATCH_COUNT = 3;

function applyTypedAmount(match: ItemMatch, typedAmount: TypedAmount | null): ItemMatch {
  const { item } = match;
  if (!typedAmount || item.kind === 'recipe') return match;
  return { item, amount: resolveTypedAmount(item.food, typedAmount) };
}

/** Searches local foods for each part of `text`. A plain query also lists matching recipes first. */
export async function searchItems(
  { database }: Pick<Services, 'database'>,
  text: string,
  decimalSeparator: string,
): Promise<SearchResult> {
  const textParts = await resolveMealText(getFoodSearch(database), text, decimalSeparator);
  return database.read(async (connection) => {
    const parts: SearchPart[] = [];
    for (const { foods, ...part } of textParts) {
      const { typedAmount } = part;
      const isPlainQuery = textParts.length === 1 && !typedAmount;
      const recipes = (isPlainQuery ? await listRecipes(connection) : [])
        .filter(({ name }) => matchesQuery(name, part.query))
        .slice(0, MAX_RECIPE_MATCH_COUNT);
      const matches = await attachLastAmounts(connection, [
        ...recipes.map(toRecipeItem),
        ...foods.map(toFoodItem),
      ]);
      parts.push({
        ...part,
        matches: matches.map((match) => applyTypedAmount(match, typedAmount)),
      });
    }
    return { text, parts };
  });
}
