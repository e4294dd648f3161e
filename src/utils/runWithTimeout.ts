export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not finish within timeoutMs=${timeoutMs}.`);
    this.name = 'TimeoutError';
  }
}

/**
 * Aborts the signal that `operation` receives and rejects, even if `operation` ignores the signal:
 * with `TimeoutError` after `timeoutMs`, or with another error when `outerSignal` aborts.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  outerSignal?: AbortSignal,
): Promise<Result> {
  const createAbortError = () =>
    Object.assign(new Error('The operation was aborted by outerSignal'), { name: 'AbortError' });
  if (outerSignal?.aborted) throw createAbortError();

  const controller = new AbortController();
  let abortWithError: (error: Error) => void;
  const abortion = new Promise<never>((_resolve, reject) => {
    abortWithError = (error) => {
      reject(error);
      controller.abort();
    };
  });
  const handleOuterAbort = () => abortWithError(createAbortError());
  const timer = setTimeout(() => abortWithError(new TimeoutError(timeoutMs)), timeoutMs);
  outerSignal?.addEventListener('abort', handleOuterAbort);

  try {
    return await Promise.race([abortion, operation(controller.signal)]);
  } finally {
    clearTimeout(timer);
    outerSignal?.removeEventListener('abort', handleOuterAbort);
  }
}
