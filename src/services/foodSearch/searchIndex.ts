import type { QueryTerm } from './queryTerms';

/** An inverted index of plain arrays, so that it can be stored as JSON. */
export interface SearchIndex {
  /** Sorted, so that the stems with one prefix are adjacent. */
  stems: string[];
  /** For each stem, `entryIndex << WEIGHT_BITS | weight` of each entry with it, ascending. */
  postings: number[][];
  /** For each entry (a name or a synonym), the index of its item. */
  itemIndexes: number[];
  /** For each item, its integer score before any query. An item with 0 is never returned. */
  priors: number[];
}

export interface IndexMatch {
  itemIndex: number;
  /** The weights of the matched stems, plus up to `WHOLE_WORD_BONUS`. */
  relevance: number;
}

/** Shared among a query's terms; a term that is only a prefix does not earn its share. */
export const WHOLE_WORD_BONUS = 50;

const WEIGHT_BITS = 7;
const WEIGHT_MASK = (1 << WEIGHT_BITS) - 1;
const MAX_ENTRY_COUNT = 2 ** 24;

export function createSearchIndex(): SearchIndex {
  return { stems: [], postings: [], itemIndexes: [], priors: [] };
}

/** Returns the index of the first element of `sortedStems` that is not less than `stem`. */
function findLowerBound(sortedStems: string[], stem: string): number {
  let low = 0;
  let high = sortedStems.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedStems[middle] ?? '') < stem) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function addEntry(
  index: SearchIndex,
  itemIndex: number,
  stemWeights: Map<string, number>,
): void {
  const entryIndex = index.itemIndexes.push(itemIndex) - 1;
  stemWeights.forEach((weight, stem) => {
    const stemIndex = findLowerBound(index.stems, stem);
    if (index.stems[stemIndex] !== stem) {
      index.stems.splice(stemIndex, 0, stem);
      index.postings.splice(stemIndex, 0, []);
    }
    index.postings[stemIndex]?.push((entryIndex << WEIGHT_BITS) | weight);
  });
}

/** Returns the indexes in `index.stems` of the stems that `term` matches, fully or as a prefix. */
export function findStemIndexes({ stems }: SearchIndex, term: QueryTerm): number[] {
  const start = term.prefix === null ? 0 : findLowerBound(stems, term.prefix);
  const end = term.prefix === null ? 0 : findLowerBound(stems, `${term.prefix}\uffff`);
  const stemIndexes: number[] = [];
  for (let stemIndex = start; stemIndex < end; stemIndex++) stemIndexes.push(stemIndex);

  for (const stem of [term.stem, ...term.irregularStems]) {
    const stemIndex = findLowerBound(stems, stem);
    const isListed = stemIndex >= start && stemIndex < end;
    if (!isListed && stems[stemIndex] === stem) stemIndexes.push(stemIndex);
  }
  return stemIndexes;
}

/** Returns the prior of the first item that was indexed with the stem. */
export function getFirstPrior(index: SearchIndex, stemIndex: number): number {
  const entryIndex = (index.postings[stemIndex]?.[0] ?? 0) >> WEIGHT_BITS;
  return index.priors[index.itemIndexes[entryIndex] ?? 0] ?? 0;
}

interface EntryMatches {
  entryIndexes: number[];
  /** By entry index: 0 if the entry does not match, otherwise 1 plus its relevance. */
  scores: Uint16Array;
}

/** Indexed loops and typed arrays keep this within a frame on an engine without a JIT compiler. */
function matchEntries(index: SearchIndex, terms: QueryTerm[], entryCount: number): EntryMatches {
  const termStems = terms.map(({ stem }) => stem);
  let matches: EntryMatches = { entryIndexes: [], scores: new Uint16Array(entryCount).fill(1) };

  for (const term of terms) {
    const previousScores = matches.scores;
    const scores = new Uint16Array(entryCount);
    const entryIndexes: number[] = [];
    for (const stemIndex of findStemIndexes(index, term)) {
      const stem = index.stems[stemIndex] ?? '';
      const isWholeWord = stem === term.stem;
      // In "chicken c", the "c" starts another word.
      if (!isWholeWord && termStems.includes(stem)) continue;

      const bonus = isWholeWord ? Math.round(WHOLE_WORD_BONUS / terms.length) : 0;
      const postings = index.postings[stemIndex] ?? [];
      for (let postingIndex = 0; postingIndex < postings.length; postingIndex++) {
        const posting = postings[postingIndex] ?? 0;
        const entryIndex = posting >> WEIGHT_BITS;
        if (entryIndex >= entryCount) break;
        const previousScore = previousScores[entryIndex];
        if (!previousScore) continue;

        const weight = posting & WEIGHT_MASK;
        const score = previousScore + (weight > 0 ? weight + bonus : 0);
        const bestScore = scores[entryIndex] ?? 0;
        if (bestScore === 0) entryIndexes.push(entryIndex);
        if (score > bestScore) scores[entryIndex] = score;
      }
    }
    matches = { entryIndexes, scores };
    if (entryIndexes.length === 0) break;
  }
  return matches;
}

/**
 * Returns the items that match every term, by prior plus relevance and then in entry order.
 * Searches the first `entryCount` entries.
 */
export function findMatches(
  index: SearchIndex,
  terms: QueryTerm[],
  limit: number,
  entryCount = index.itemIndexes.length,
): IndexMatch[] {
  const { entryIndexes, scores } = matchEntries(index, terms, entryCount);
  const { itemIndexes, priors } = index;

  // One number holds the score and the entry index, so the sort needs no comparator.
  const sortKeys = new Float64Array(entryIndexes.length);
  for (let keyIndex = 0; keyIndex < sortKeys.length; keyIndex++) {
    const entryIndex = entryIndexes[keyIndex] ?? 0;
    const prior = priors[itemIndexes[entryIndex] ?? 0] ?? 0;
    const relevance = (scores[entryIndex] ?? 0) - 1;
    if (prior > 0 && relevance > 0) {
      sortKeys[keyIndex] = entryIndex - (prior + relevance) * MAX_ENTRY_COUNT;
    }
  }
  sortKeys.sort();

  const matches = new Map<number, IndexMatch>();
  for (const sortKey of sortKeys) {
    if (sortKey === 0 || matches.size >= limit) break;
    const entryIndex = sortKey & (MAX_ENTRY_COUNT - 1);
    const itemIndex = itemIndexes[entryIndex] ?? 0;
    if (matches.has(itemIndex)) continue;
    matches.set(itemIndex, { itemIndex, relevance: (scores[entryIndex] ?? 0) - 1 });
  }
  return [...matches.values()];
}
