import fs from 'node:fs';
import path from 'node:path';

import { applyImport } from '../../src/services/import/applyImport';
import type { ImportOptions, ParsedFile } from '../../src/services/import/importTypes';
import { parseImportFile } from '../../src/services/import/parseImportFile';
import { planImport, type OverlapPolicy } from '../../src/services/import/planImport';
import { prepareImport } from '../../src/services/import/prepareImport';
import type { Services } from '../../src/services/services';

type ImportServices = Pick<Services, 'database' | 'clock'>;

export function readFixture(name: string): string {
  return fs.readFileSync(
    path.join(__dirname, '../services/import/fixtures', `${name}.csv`),
    'utf8',
  );
}

export function parseOrThrow(text: string, options?: ImportOptions): ParsedFile {
  const result = parseImportFile(text, options);
  if (result.status !== 'parsed') throw new Error(`Not parsed: ${JSON.stringify(result)}`);
  return result;
}

export function listSkipReasons(file: Pick<ParsedFile, 'skippedRows'>): string[] {
  return file.skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`).sort();
}

export async function planText(
  services: ImportServices,
  text: string,
  policy: OverlapPolicy = 'skip',
) {
  const file = parseOrThrow(text);
  return planImport(await prepareImport(services, file, (meal) => meal ?? 'Day total'), policy);
}

export async function importText(services: ImportServices, text: string, policy?: OverlapPolicy) {
  return applyImport(services, await planText(services, text, policy), { fileName: 'diary.csv' });
}
