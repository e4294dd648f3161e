import { PRIORS } from './priors';
import type { QueryTerm } from './queryTerms';
import { findStemIndexes, getFirstPrior, type SearchIndex } from './searchIndex';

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
  if (isKnown || term.stem.length < MIN_CORRECTED_LENGTH) return term;

  const sameInitial = { ...term, prefix: term.stem.charAt(0) };
  // Only words of everyday and saved foods qualify, or "latte" would find a late harvest wine.
  let correction: { stem: string; prior: number } = { stem: '', prior: PRIORS.maxOrdinary };
  for (const index of indexes) {
    for (const stemIndex of findStemIndexes(index, sameInitial)) {
      const stem = index.stems[stemIndex] ?? '';
      const prior = isOneEditApart(term.stem, stem) ? getFirstPrior(index, stemIndex) : 0;
      if (prior > correction.prior) correction = { stem, prior };
    }
  }
  return correction.stem ? { stem: correction.stem, prefix: null, irregularStems: [] } : term;
}

/** Replaces each term that no index knows with a stem that is one edit away, if there is one. */
export function correctTypos(indexes: SearchIndex[], terms: QueryTerm[]): QueryTerm[] {
  return terms.map((term) => correctTerm(indexes, term));
}
