/** The zero of Arabic, Persian, Devanagari, Bengali, Thai, Myanmar, Khmer and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0x17e0, 0xff10];
const NON_ASCII_CHARACTER = /[^\0-\x7f]/g;

/** A phone's number keypad types the digits of its locale. This converts them to ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, (character) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
  });
}
