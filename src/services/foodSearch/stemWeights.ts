import { splitIntoStems } from '../../domain/words';

/** The sum of a name's stem weights. */
export const FULL_COVERAGE = 100;

const PARENTHESES = /\([^)]*\)/g;
const CLAUSE_SEPARATOR = /,|\s(?:with|in)\s/;
const HEAD_NOUN_SHARE = 12;
const SHARES_BY_CLAUSE = [8, 4, 2];
const MINOR_SHARE = 1;

/** "Banana, raw" is as good an answer to "banana" as "Banana" is. */
const MINOR_STEMS = new Set(splitIntoStems('raw cooked fresh plain regular and or of the'));

function splitIntoClauses(name: string): string[][] {
  return name.replace(PARENTHESES, '').split(CLAUSE_SEPARATOR).map(splitIntoStems);
}

/** The last word of the first clause says what the food is: "Tomato soup, canned" is a soup. */
export function getHeadStem(name: string): string | undefined {
  return splitIntoClauses(name)[0]?.at(-1);
}

/**
 * Divides `FULL_COVERAGE` among the stems of `name`, most to its head noun, so that the weights of
 * a query's words add up to how much of the name they cover. Stems in parentheses and in `brand`
 * get weight 1. Stems in `context` get weight 0: they narrow a search but match nothing alone.
 */
export function calculateStemWeights(
  name: string,
  { brand = '', context = '' } = {},
): Map<string, number> {
  const shares = new Map<string, number>();
  splitIntoClauses(name).forEach((stems, clauseIndex) => {
    stems.forEach((stem, wordIndex) => {
      const isHeadNoun = clauseIndex === 0 && wordIndex === stems.length - 1;
      const share = isHeadNoun ? HEAD_NOUN_SHARE : (SHARES_BY_CLAUSE[clauseIndex] ?? MINOR_SHARE);
      if (!shares.has(stem)) shares.set(stem, MINOR_STEMS.has(stem) ? MINOR_SHARE : share);
    });
  });
  const totalShare = [...shares.values()].reduce((sum, share) => sum + share, 0);

  const weights = new Map<string, number>();
  splitIntoStems(context).forEach((stem) => weights.set(stem, 0));
  splitIntoStems([brand, ...(name.match(PARENTHESES) ?? [])].join(' ')).forEach((stem) =>
    weights.set(stem, 1),
  );
  shares.forEach((share, stem) =>
    weights.set(stem, Math.max(1, Math.round((FULL_COVERAGE * share) / totalShare))),
  );
  return weights;
}
