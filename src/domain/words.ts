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
  ['chilies', 'chili'],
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
  ['whisky', 'whiskey'],
  ['yoghurt', 'yogurt'],
  ['yoghurts', 'yogurt'],
]);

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
 * "cookie" and "cookies" both give "cooky".
 */
export function getStem(word: string): string {
  const irregularStem = IRREGULAR_STEMS.get(word);
  if (irregularStem) return irregularStem;

  const isPlural = word.length > 3 && word.endsWith('s') && !word.endsWith('ss');
  const singular = isPlural ? word.slice(0, -1) : word;
  if (singular.length <= 3 || !singular.endsWith('e')) return singular;
  if (singular.endsWith('ie')) return `${singular.slice(0, -2)}y`;
  return /(ch|sh|ss|x|o)e$/.test(singular) ? singular.slice(0, -1) : singular;
}

export function splitIntoStems(text: string): string[] {
  return splitIntoWords(text).map(getStem);
}
