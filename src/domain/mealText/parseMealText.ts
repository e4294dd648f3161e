import { parseAmountText, type AmountText } from './parseAmountText';

export const MAX_MEAL_TEXT_LENGTH = 500;

/** A comma that is not between two digits, or another separator of list items. */
const SEPARATOR =
  /,(?!\d)|[;\n]|\s\+\s|\s(?:and|with|&)\s(?=\d[\d.,/]*(?:[a-z]{0,4}\s)\s*[a-z]|an?\s(?!half))/i;
const COMMA_BEFORE_DIGIT = /(\D),(?=\d)/g;

export interface MealTextSegment extends AmountText {
  text: string;
}

/**
 * Splits `text` at every separator and reads each segment's amount. Whether "egg, boiled" is one
 * food or two depends on the foods that exist, so joining segments is left to the caller.
 */
export function parseMealText(text: string, decimalSeparator: string): MealTextSegment[] {
  return text
    .slice(0, MAX_MEAL_TEXT_LENGTH)
    .replace(COMMA_BEFORE_DIGIT, '$1, ')
    .split(SEPARATOR)
    .map((segment) => segment.trim())
    .filter((segment) => segment !== '')
    .map((segment) => ({ text: segment, ...parseAmountText(segment, decimalSeparator) }));
}
