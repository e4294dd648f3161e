import { formatError } from './logger.js';

/** Resolves on the first signal. Later ones are ignored: npm forwards the terminal's a second time. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signal, resolve);
    }
  });
}

/** Reports a failure of `main` in one line, without a stack trace, and exits with status 1. */
export async function runMain(failurePrefix: string, main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(`${failurePrefix}: ${formatError(error)}`);
    process.exit(1);
  }
}
