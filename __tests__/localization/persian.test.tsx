import { optionalBarcodeSchema } from '../../src/components/form/barcodeSchema';
import { formatDate } from '../../src/localization/formatDates';
import { formatNumber, parseInputNumber } from '../../src/localization/formatNumbers';

jest.mock('../../src/localization/locale', () => ({ LOCALE_TAG: 'fa-IR', DECIMAL_SEPARATOR: '.' }));

describe('a Persian locale', () => {
  it('parses a number in its own digits', () => {
    expect(parseInputNumber(formatNumber(72.5, 1))).toBe(72.5);
  });

  it('parses a barcode in its own digits', () => {
    expect(optionalBarcodeSchema.parse('۱۲۳۴۵۶۷۰')).toBe('12345670');
  });

  it('formats the Gregorian day of the month', () => {
    expect(formatDate('2027-01-14', 'dayMonth')).toContain(formatNumber(14));
  });
});
