import { normalizeDigits } from './normalizeDigits';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_BEFORE_THOUSANDS = /(\d)[\s'’](?=\d{3}(\D|$))/g;

const GROUPED_NUMBER = {
  ',': /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  '.': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/**
 * Parses a typed number, or returns null. Both a comma and a point are decimal separators, except
 * that the locale's grouping separator means thousands between a non-zero integer and exactly
 * three digits: with `decimalSeparator` ".", "2,150" is 2150 and "72,4" is 72.4.
 */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  const signedText = normalizeDigits(text)
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
    .trim();
  const sign = /^[-−]/.test(signedText) ? -1 : 1;
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';

  let digits = signedText.replace(/^[-−+]/, '').replace(SPACE_BEFORE_THOUSANDS, '$1');
  if (GROUPED_NUMBER[groupSeparator].test(digits)) {
    digits = digits.replaceAll(groupSeparator, '');
  }
  if (!PLAIN_NUMBER.test(digits)) return null;

  const value = sign * Number(digits.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
