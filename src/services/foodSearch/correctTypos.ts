import { createQueryTerm, type QueryTerm } from './queryTerms';
import { findStemIndexes, type SearchIndex } from './searchIndex';

/** A shorter word is one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 5;

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent letters. */
function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let offset = 0;
  while (offset < first.length && first[offset] === second[offset]) offset++;

  const hasSameSuffix = (firstSkip: number, secondSkip: number) =>
    first.slice(offset + firstSkip) === second.slice(offset + secondSkip);
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    hasSameSuffix(1, 1) ||
    hasSameSuffix(1, 0) ||
    hasSameSuffix(0, 1) ||
    (isSwap && hasSameSuffix(2, 2))
  );
}

function correctTerm(indexes: SearchIndex[], term: QueryTerm): QueryTerm {
  const isKnown = indexes.some((index) => findStemIndexes(index, term).length > 0);
  if (isKnown || term.word.length < MIN_CORRECTED_LENGTH) return term;

  const firstLetter = createQueryTerm(term.word.charAt(0));
  let correction = { stem: '', entryCount: 0 };
  for (const index of indexes) {
    for (const stemIndex of findStemIndexes(index, firstLetter)) {
      const stem = index.stems[stemIndex] ?? '';
      const entryCount = index.postings[stemIndex]?.length ?? 0;
      if (entryCount > correction.entryCount && isOneEditApart(term.stem, stem)) {
        correction = { stem, entryCount };
      }
    }
  }
  const { stem } = correction;
  return stem ? { word: stem, stem, irregularStems: [] } : term;
}

/** Replaces each term that no index knows with the most frequent stem that is one edit away. */
export function correctTypos(indexes: SearchIndex[], terms: QueryTerm[]): QueryTerm[] {
  return terms.map((term) => correctTerm(indexes, term));
}
