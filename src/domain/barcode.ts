const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_SIGNIFICANT_DIGITS = 40;
const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

/**
 * Returns the key that Open Food Facts uses, or null if `text` is no barcode: leading zeros are
 * stripped, then up to 8 digits are padded to 8, and 9 to 12 digits to 13. The check digit is not
 * verified, because about 1 % of real barcodes fail it.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^\d+$/.test(digits)) return null;

  const significantDigits = digits.replace(/^0+/, '');
  const digitCount = significantDigits.length;
  if (digitCount < MIN_SIGNIFICANT_DIGITS || digitCount > MAX_SIGNIFICANT_DIGITS) return null;
  return significantDigits.padStart(digitCount <= EAN_8_LENGTH ? EAN_8_LENGTH : EAN_13_LENGTH, '0');
}

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E omits. The last of the six `digits` encodes their position. */
function insertSuppressedZeros(digits: string): string {
  const pattern = Number(digits.slice(5));
  if (pattern <= 2) return `${digits.slice(0, 2)}${pattern}0000${digits.slice(2, 5)}`;
  if (pattern <= 4) return `${digits.slice(0, pattern)}00000${digits.slice(pattern, 5)}`;
  return `${digits.slice(0, 5)}0000${pattern}`;
}

/** Returns the normalised UPC-A form, or null if `normalizedBarcode` is not a valid UPC-E code. */
export function expandUpcE(normalizedBarcode: string): string | null {
  const [, numberSystem, digits, checkDigit] = /^([01])(\d{6})(\d)$/.exec(normalizedBarcode) ?? [];
  if (!digits) return null;
  const upcA = `${numberSystem}${insertSuppressedZeros(digits)}${checkDigit}`;
  return hasValidCheckDigit(upcA) ? normalizeBarcode(upcA) : null;
}
