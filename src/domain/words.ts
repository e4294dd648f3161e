const NON_ASCII = /[^ -~]/;
/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
const COMBINING_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u0655]/g;
const APOSTROPHES = /['’`]/g;
/** A percentage, a Han or kana character (these scripts have no spaces), or a run of letters. */
const WORD =
  /\d+(?:[.,]\d+)?%|[\u3040-\u30ff\u3400-\u9fff]|[a-z\d\u00df-\u00f6\u00f8-\u1fff\uac00-\ud7af]+/g;

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Irregular plurals and spelling variants, each with the stem that it shares. */
const IRREGULAR_STEMS = new Map([
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['halves', 'half'],
  ['chile', 'chili'],
  ['chiles', 'chili'],
  ['chilli', 'chili'],
  ['chillies', 'chili'],
  ['doughnut', 'donut'],
  ['doughnuts', 'donut'],
  ['filet', 'fillet'],
  ['flavoured', 'flavored'],
  ['lasagne', 'lasagna'],
  ['omelette', 'omelet'],
  ['omelettes', 'omelet'],
  ['pitta', 'pita'],
  ['pittas', 'pita'],
  ['whiskey', 'whiski'],
  ['yoghurt', 'yogurt'],
  ['yoghurts', 'yogurt'],
]);
const IRREGULAR_WORDS = [...IRREGULAR_STEMS.keys()];
const SUFFIX_WITH_OPTIONAL_E = /(?:ch|sh|ss|x|o|i)e$/;

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Returns lower-case words without accents or apostrophes. "2%" and "7up" are one word each. */
export function splitIntoWords(text: string): string[] {
  const plainText = NON_ASCII.test(text) ? removeAccents(text) : text.toLowerCase();
  return plainText.replace(APOSTROPHES, '').match(WORD) ?? [];
}

/**
 * Maps the English singular and plural of `word` to one key. The key need not be a word:
 * "berry" and "berries" both give "berri", which a partly typed plural is a prefix of.
 */
export function getStem(word: string): string {
  const irregularStem = IRREGULAR_STEMS.get(word);
  if (irregularStem) return irregularStem;

  const isPlural = word.length > 3 && word.endsWith('s') && !word.endsWith('ss');
  const singular = isPlural ? word.slice(0, -1) : word;
  if (singular.length <= 3) return singular;
  if (singular.endsWith('y')) return `${singular.slice(0, -1)}i`;
  return SUFFIX_WITH_OPTIONAL_E.test(singular) ? singular.slice(0, -1) : singular;
}

/** Returns the stems that a word starting with `prefix` can have without starting with it. */
export function listIrregularStems(prefix: string): string[] {
  return IRREGULAR_WORDS.filter((word) => word.startsWith(prefix)).map(getStem);
}

export function splitIntoStems(text: string): string[] {
  return splitIntoWords(text).map(getStem);
}
