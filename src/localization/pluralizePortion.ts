import pluralize from 'pluralize';

import { SIZE_UNITS } from '../domain/mealText/units';

const INVARIANT_WORDS = [...SIZE_UNITS, 'mini', 'regular', 'whole', 'g', 'ml', 'oz', 'tbsp', 'tsp'];
/** The text up to the head noun, the head noun, and a qualifier such as "of bread" or "grated". */
const NOUN_PHRASE = /^((?:[a-z-]+ )*?)([a-z]+)( of [a-z ]+|,? [a-z]+ed)?$/;

/** Returns null unless `name` is a lower-case phrase of English letters: "1/2 pack", "Scheibe". */
export function pluralizePortion(name: string): string | null {
  const [, prefix = '', noun, qualifier = ''] = NOUN_PHRASE.exec(name) ?? [];
  if (!noun) return null;
  return `${prefix}${INVARIANT_WORDS.includes(noun) ? noun : pluralize(noun)}${qualifier}`;
}
