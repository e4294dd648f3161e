import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../src/assets');
const IMAGE_SIZE = 1024;

/** Renders each SVG file in `ASSET_DIRECTORY` to the PNG file of the same name. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  const fileNames = (await readdir(ASSET_DIRECTORY)).filter((name) => name.endsWith('.svg'));
  for (const fileName of fileNames) {
    const svgPath = path.join(ASSET_DIRECTORY, fileName);
    await page.setContent(`<body style="margin: 0">${await readFile(svgPath, 'utf8')}</body>`);
    await page.screenshot({ path: svgPath.replace(/\.svg$/, '.png'), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
