import {
  test as baseTest,
  expect,
  type BrowserContext,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';

import { PREVIEW_URL } from './addresses';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface Fixtures {
  /** Page errors, console errors and blocked requests. The test fails unless it ends empty. */
  browserErrors: string[];
  /** Returns a blank page with its own storage, as on another phone. */
  openDevice: () => Promise<Page>;
}

/** Chromium logs every refused API call, also one that the app handles. */
function isApiFailureLog(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('Failed to load resource') &&
    !message.location().url.startsWith(PREVIEW_URL)
  );
}

async function monitorContext(context: BrowserContext, browserErrors: string[]): Promise<void> {
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    browserErrors.push(`Page error: ${stack || message}`);
  });
  context.on('console', (message) => {
    if (message.type() === 'error' && !isApiFailureLog(message)) {
      browserErrors.push(`console.error: ${message.text()}`);
    }
  });
  await context.route(
    (url) => url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) => {
      browserErrors.push(`Blocked request to a non-loopback host: ${route.request().url()}`);
      return route.abort();
    },
  );
}

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, provide) => {
      const browserErrors: string[] = [];
      await monitorContext(context, browserErrors);
      await provide(browserErrors);
      expect(browserErrors, 'Browser errors').toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, browserErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await monitorContext(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
