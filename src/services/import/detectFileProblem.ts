import { BACKUP_FORMAT } from '../backup/backupFormat';
import type { NonCsvProblem } from './importTypes';

const SAMPLE_LENGTH = 2000;

/** Tests on the start of a file that was decoded as UTF-8, where an invalid byte is U+FFFD. */
const CONTENT_SIGNATURES: readonly (readonly [RegExp, NonCsvProblem])[] = [
  [/^PK\x03\x04[^]*(\[Content_Types\]\.xml|xl\/|opendocument|\.iwa)/, 'spreadsheet'],
  [/^PK\x03\x04/, 'zip'],
  [/^\uFFFD\uFFFD\x11/, 'spreadsheet'],
  [/^\uFFFD{0,2}\0?([^\0]\0){4}/, 'utf16'],
  [/\0|^%PDF/, 'binary'],
  [new RegExp(`^\\s*\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`), 'backup'],
];

export function detectProblemByContent(text: string): NonCsvProblem | null {
  if (!/\S/.test(text)) return 'empty';
  const sample = text.slice(0, SAMPLE_LENGTH);
  return CONTENT_SIGNATURES.find(([pattern]) => pattern.test(sample))?.[1] ?? null;
}

/** A phone may refuse to decode these files as text, so their content cannot identify them. */
export function detectProblemByName(fileName: string): 'zip' | 'spreadsheet' | null {
  if (/\.zip$/i.test(fileName)) return 'zip';
  return /\.(xlsx?|ods|numbers)$/i.test(fileName) ? 'spreadsheet' : null;
}
