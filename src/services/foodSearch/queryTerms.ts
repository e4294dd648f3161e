import { getStem, listIrregularStems, splitIntoWords } from '../../domain/words';

const MAX_QUERY_LENGTH = 200;
const STOP_WORDS = new Set(['and', 'in', 'of', 'the', 'with']);

/** A term matches a word that has the same stem, and partly matches one that it is a prefix of. */
export interface QueryTerm {
  word: string;
  stem: string;
  /** Stems of the other spellings that `word` is a prefix of: "yogh" leads to "yogurt". */
  irregularStems: string[];
}

export function createQueryTerm(word: string): QueryTerm {
  return { word, stem: getStem(word), irregularStems: listIrregularStems(word) };
}

export function parseQuery(query: string): QueryTerm[] {
  const words = [...new Set(splitIntoWords(query.slice(0, MAX_QUERY_LENGTH)))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(createQueryTerm);
}
