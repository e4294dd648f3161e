import { splitIntoStems } from '../../domain/words';
import { parseQuery, type QueryTerm } from './queryTerms';

function matchesTerm(stem: string, term: QueryTerm): boolean {
  const hasPrefix = term.prefix !== null && stem.startsWith(term.prefix);
  return hasPrefix || stem === term.stem || term.irregularStems.includes(stem);
}

/** Filters a short list by the rules of the food search. An empty `query` matches every name. */
export function matchesQuery(name: string, query: string): boolean {
  const stems = splitIntoStems(name);
  return parseQuery(query).every((term) => stems.some((stem) => matchesTerm(stem, term)));
}
