import { parseDecimal } from '../../utils/parseDecimal';
import { COUNT_UNIT, type TypedAmount } from './typedAmount';
import { isMeasureUnit, parseUnit, SIZE_UNITS } from './units';

export interface AmountText {
  /** The text without its amount. */
  query: string;
  typedAmount: TypedAmount | null;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const FRACTION = /^(?:(\d+) (?:and )?)?(\d+) ?\/ ?(\d+)/;
const HALF = /^(?:(\d+|one) and (?:a )?|an? )?half(?: of)?(?: an?)?(?! and\b)(?= |$)/i;
const DECIMAL = /^(?:\d+(?:[.,]\d+)*|\.\d+)/;
const MULTIPLIER = /^(?:(\d+(?:[.,]\d+)?) ?[x×]|[x×] ?(\d+(?:[.,]\d+)?))(?= |$|\d)/i;

interface Quantity extends TypedAmount {
  /** The number of characters that it takes at the start of the text. */
  length: number;
}

function readQuantity(text: string, decimalSeparator: string): Quantity | null {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const quantity = Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
    return { quantity, unit: COUNT_UNIT, length: fraction[0].length };
  }
  const half = HALF.exec(text);
  if (half) {
    const whole = half[1] ? Number(half[1]) || 1 : 0;
    return { quantity: whole + 0.5, unit: COUNT_UNIT, length: half[0].length };
  }
  const digits = DECIMAL.exec(text)?.[0];
  if (digits) {
    const quantity = parseDecimal(digits, decimalSeparator);
    return quantity === null ? null : { quantity, unit: null, length: digits.length };
  }
  // Without a space, "a" or "ten" is the start of a name.
  const word = /^(\w+) /.exec(text)?.[1]?.toLowerCase() ?? '';
  const quantity = word === 'a' || word === 'an' ? 1 : NUMBER_WORDS.indexOf(word) + 1;
  return quantity > 0 ? { quantity, unit: COUNT_UNIT, length: word.length } : null;
}

/** Reads a unit of one or two words, and the "of" after it. */
function readUnit(text: string): { unit: string; query: string } | null {
  const words = text.trim().split(' ');
  for (const wordCount of [2, 1]) {
    const unit = parseUnit(words.slice(0, wordCount).join(' '));
    const query = words.slice(wordCount).join(' ');
    if (unit) return { unit, query: query.replace(/^of(?: |$)/i, '') };
  }
  return null;
}

/** "large egg" and "glass of milk" mean one. */
function readUnitWithoutQuantity(text: string): AmountText | null {
  const { unit, query } = readUnit(text) ?? {};
  if (!unit || !query) return null;
  const isAmount = SIZE_UNITS.includes(unit) || /^\S+ of /i.test(text);
  return isAmount ? { query, typedAmount: { quantity: 1, unit } } : null;
}

function readSingleAmount(text: string, decimalSeparator: string): AmountText | null {
  const number = readQuantity(text, decimalSeparator);
  if (!number) return readUnitWithoutQuantity(text);

  const { quantity } = number;
  const rest = text.slice(number.length);
  const unitText = readUnit(rest);
  if (unitText) return { query: unitText.query, typedAmount: { quantity, unit: unitText.unit } };
  // Any other text that touches the number makes it a name: "7up", "2% milk".
  if (/^(?:\S| %)/.test(rest)) return null;
  return { query: rest.trim(), typedAmount: { quantity, unit: number.unit } };
}

function readLeadingAmount(text: string, decimalSeparator: string): AmountText | null {
  const multiplier = MULTIPLIER.exec(text);
  if (!multiplier) return readSingleAmount(text, decimalSeparator);

  const factor = parseDecimal(multiplier[1] ?? multiplier[2] ?? '', decimalSeparator) ?? 0;
  const rest = text.slice(multiplier[0].length).trim();
  const { query = rest, typedAmount } = readSingleAmount(rest, decimalSeparator) ?? {};
  const { quantity, unit } = typedAmount ?? { quantity: 1, unit: COUNT_UNIT };
  return { query, typedAmount: { quantity: factor * quantity, unit } };
}

function readTrailingAmount(text: string, decimalSeparator: string): AmountText | null {
  const words = text.split(' ');
  for (let wordIndex = 1; wordIndex < words.length; wordIndex++) {
    const amountText = words.slice(wordIndex).join(' ').replace(/[()]/g, '');
    const amount = /\d/.test(amountText) ? readLeadingAmount(amountText, decimalSeparator) : null;
    if (amount?.query === '') return { ...amount, query: words.slice(0, wordIndex).join(' ') };
  }
  return null;
}

/** Rewrites "1½" as "1 1/2" and collapses white space. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replaceAll('\u2044', '/')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits one food's text into its name and the amount before or after it. */
export function parseAmountText(text: string, decimalSeparator: string): AmountText {
  const normalizedText = normalizeText(text);
  const leading = readLeadingAmount(normalizedText, decimalSeparator);
  const trailing = readTrailingAmount(leading?.query ?? normalizedText, decimalSeparator);
  if (!leading?.typedAmount) return trailing ?? { query: normalizedText, typedAmount: null };
  if (!trailing?.typedAmount || !isMeasureUnit(trailing.typedAmount.unit ?? '')) return leading;

  // "2 cola 330 ml" is two of that size.
  const { quantity, unit } = trailing.typedAmount;
  const count = isMeasureUnit(leading.typedAmount.unit ?? '') ? 1 : leading.typedAmount.quantity;
  return { query: trailing.query, typedAmount: { quantity: count * quantity, unit } };
}
