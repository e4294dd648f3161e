import fc from 'fast-check';

import { parseDecimal } from '../../src/utils/parseDecimal';

it.each([
  ['72,4', '.', 72.4],
  ['72.4', ',', 72.4],
  ['3,6', ',', 3.6],
  ['3.6', ',', 3.6],
  ['2,150', '.', 2150],
  ['2,150', ',', 2.15],
  ['2.150', ',', 2150],
  ['2.150', '.', 2.15],
  ['0,125', '.', 0.125],
  ['2,1505', '.', 2.1505],
  ['1,320.5', '.', 1320.5],
  ['1.320,5', ',', 1320.5],
  ['2\u202f150,5', ',', 2150.5],
  ['2’150', '.', 2150],
  [' 5. ', '.', 5],
  [',5', '.', 0.5],
  ['−1.5', '.', -1.5],
  ['٧٢٫٤', '.', 72.4],
  ['٢٫١٥٠', ',', 2.15],
  ['१९०', '.', 190],
])('parses "%s" with the decimal separator "%s" as %d', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

it.each([
  '',
  ' ',
  '.',
  '-',
  'abc',
  '12g',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '1,2,3',
  '1 5',
  '--1',
])('rejects "%s"', (text) => {
  expect(parseDecimal(text, '.')).toBeNull();
});

it('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400), '.')).toBeNull();
});

it.each([
  ['en-GB', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['de-CH', '.'],
])('reads back any number that %s formats', (locale, decimalSeparator) => {
  const numberFormat = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.nat({ max: 99_999_999 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseDecimal(numberFormat.format(value), decimalSeparator)).toBe(value);
    }),
    { seed: 1 },
  );
});
