import { createNumberSchema } from '../../src/components/form/fieldSchemas';
import { formatDate } from '../../src/localization/formatDates';
import { formatInputNumber, formatNumber } from '../../src/localization/formatNumbers';

jest.mock('../../src/localization/locale', () => ({ LOCALE_TAG: 'fr-FR', DECIMAL_SEPARATOR: ',' }));

describe('a French locale', () => {
  it.each([3.6, 1250, 1.125])('parses the prefilled value %d unchanged', (value) => {
    expect(createNumberSchema({ max: 5000 }).parse(formatInputNumber(value, 3))).toBe(value);
  });

  it('formats numbers with a decimal comma', () => {
    expect(formatNumber(3.6, 1)).toBe('3,6');
  });

  it('formats dates in French', () => {
    expect(formatDate('2027-01-14', 'long')).toBe('jeudi 14 janvier');
  });
});
