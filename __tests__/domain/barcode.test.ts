import fc from 'fast-check';

import { expandUpcE, normalizeBarcode } from '../../src/domain/barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['5012345678900', '5012345678900'],
    ['036000291452', '0036000291452'],
    ['0036000291452', '0036000291452'],
    ['00036000291452', '0036000291452'],
    ['96385074', '96385074'],
    ['0000096385074', '96385074'],
    ['123456789', '0000123456789'],
    ['1234', '00001234'],
    [' 5 012345-678900 ', '5012345678900'],
  ])('normalises %j to %j', (text, expected) => {
    expect(normalizeBarcode(text)).toBe(expected);
  });

  it.each(['', '123', '0000000000123', '50123456789O0', '1.2345', '1'.repeat(41)])(
    'rejects %j',
    (text) => {
      expect(normalizeBarcode(text)).toBeNull();
    },
  );

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0{0,5}[1-9]\d{3,14}$/), (text) => {
        const barcode = normalizeBarcode(text) ?? '';
        expect(normalizeBarcode(barcode)).toBe(barcode);
      }),
      { seed: 1 },
    );
  });
});

describe('expandUpcE', () => {
  it.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands %s to %s', (barcode, expected) => {
    expect(expandUpcE(barcode)).toBe(expected);
  });

  it.each([
    ['an EAN-8 code', '96385074'],
    ['an EAN-13 code', '0042100005264'],
    ['a wrong check digit', '04252615'],
  ])('returns null for %s', (_description, barcode) => {
    expect(expandUpcE(barcode)).toBeNull();
  });
});
