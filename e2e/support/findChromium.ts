import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is no system Chromium, which selects Playwright's own browser. */
export function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidatePaths.find((filePath) => existsSync(filePath));
}
