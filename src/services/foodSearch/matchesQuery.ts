import { splitIntoStems } from '../../domain/words';
import { parseQuery } from './queryTerms';

/** Filters a short list by the rules of the food search. An empty `query` matches every name. */
export function matchesQuery(name: string, query: string): boolean {
  const stems = splitIntoStems(name);
  return parseQuery(query).every((term) =>
    stems.some(
      (stem) =>
        stem === term.stem || stem.startsWith(term.word) || term.irregularStems.includes(stem),
    ),
  );
}
