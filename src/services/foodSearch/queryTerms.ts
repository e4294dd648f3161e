import { getStem, listIrregularStems, splitIntoWords } from '../../domain/words';

const MAX_QUERY_LENGTH = 200;
const STOP_WORDS = new Set(['and', 'in', 'of', 'the', 'with']);
/** Before the last word, "egg" or "oat" is complete, but "choc" may be an abbreviation. */
const MIN_ABBREVIATION_LENGTH = 4;

export interface QueryTerm {
  /** Matches a word with this stem fully. */
  stem: string;
  /** Matches a word that starts with it partly. Null if the term must be a whole word. */
  prefix: string | null;
  /** Stems of the other spellings that start with `prefix`: "yogh" leads to "yogurt". */
  irregularStems: string[];
}

function createQueryTerm(word: string, isLastWord: boolean): QueryTerm {
  const isPrefix = isLastWord || word.length >= MIN_ABBREVIATION_LENGTH;
  return {
    stem: getStem(word),
    prefix: isPrefix ? word : null,
    irregularStems: isPrefix ? listIrregularStems(word) : [],
  };
}

export function parseQuery(query: string): QueryTerm[] {
  const allWords = [...new Set(splitIntoWords(query.slice(0, MAX_QUERY_LENGTH)))];
  const significantWords = allWords.filter((word) => !STOP_WORDS.has(word));
  const words = significantWords.length > 0 ? significantWords : allWords;
  return words.map((word) => createQueryTerm(word, word === allWords.at(-1)));
}
