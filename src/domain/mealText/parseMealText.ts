import { parseAmountText, type AmountText } from './parseAmountText';

export const MAX_MEAL_TEXT_LENGTH = 500;
/** Each segment costs several searches. The last one takes the rest of the text. */
export const MAX_SEGMENT_COUNT = 20;

/** Every comma except one between two digits. */
const SEPARATING_COMMA = /(^|\D),+|,+(?!\d)/g;
/** "and" and "with" are part of many names, so they separate only before an amount and a food. */
const CONJUNCTION = /\s(?:and|with|&)\s(?=\d[\d.,/]*[a-z]{0,4}\s+[a-z]|an?\s(?!half))/gi;
const SEPARATOR = /[;\n]|\s\+\s/;

export interface MealTextSegment extends AmountText {
  text: string;
}

/**
 * Splits `text` at every separator and reads each segment's amount. Whether "egg, boiled" is one
 * food or two depends on the foods that exist, so joining segments is left to the caller.
 */
export function parseMealText(text: string, decimalSeparator: string): MealTextSegment[] {
  const texts = text
    .slice(0, MAX_MEAL_TEXT_LENGTH)
    .replace(SEPARATING_COMMA, '$1;')
    .replace(CONJUNCTION, ';')
    .split(SEPARATOR)
    .map((segment) => segment.trim())
    .filter(Boolean);
  const remainder = texts.splice(MAX_SEGMENT_COUNT - 1).join(', ');
  return [...texts, remainder]
    .filter(Boolean)
    .map((segment) => ({ text: segment, ...parseAmountText(segment, decimalSeparator) }));
}
