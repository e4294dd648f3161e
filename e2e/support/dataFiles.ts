import fs from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { shiftDate } from '../../src/domain/dates';
import { pressButton } from './controls';

const TODAY = '2027-01-14';

/** The days before the preview's date, in MacroFactor's layout: 2,200 kcal at a steady weight. */
export function createMacroFactorCsv(dayCount: number): string {
  const rows = Array.from({ length: dayCount }, (_, index) => {
    const [year = '', month, day] = shiftDate(TODAY, index - dayCount).split('-');
    const weight = 80 + ((index % 3) - 1) * 0.2;
    return `${Number(month)}/${Number(day)}/${year.slice(2)},80.5,${weight.toFixed(1)},2200,150,70,242,8000`;
  });
  const header =
    'Date,Trend Weight (kg),Weight (kg),Calories (kcal),Protein (g),Fat (g),Carbs (g),Steps';
  return `\uFEFF${[header, ...rows].join('\r\n')}`;
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  text: string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** Presses the button and returns the text of the file that it shares. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return fs.readFile(await (await download).path(), 'utf8');
}
