import { defineConfig } from '@playwright/test';

import { API_PORT, EXTERNAL_PREVIEW_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

const EXPORT_TIMEOUT_MS = 15 * 60_000;

// Workers inherit the id, and concurrent runs against one preview keep separate output directories.
process.env.E2E_RUN_ID ??= EXTERNAL_PREVIEW_URL ? String(process.pid) : 'latest';

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: EXTERNAL_PREVIEW_URL ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /\.(spec|test)\.ts$/ },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: process.env.SCREENSHOTS_QUICK ? 1 : 2 },
    },
  ],
  webServer: EXTERNAL_PREVIEW_URL
    ? []
    : [
        {
          name: 'server',
          command: 'npm run dev --prefix server -- --temporary-database',
          env: { PORT: String(API_PORT) },
          port: API_PORT,
          // SIGTERM lets the server drop its temporary database.
          gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        {
          name: 'preview',
          command: `npm run preview -- --port ${PREVIEW_PORT}`,
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          url: PREVIEW_URL,
          timeout: EXPORT_TIMEOUT_MS,
        },
      ],
});
