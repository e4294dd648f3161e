import { runWithTimeout, TimeoutError } from '../../src/utils/runWithTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createPendingOperation = () =>
  jest.fn<Promise<never>, [AbortSignal]>(() => new Promise(() => undefined));

it('returns the result and leaves no timer', async () => {
  expect(await runWithTimeout(1000, async () => 'result')).toBe('result');
  expect(jest.getTimerCount()).toBe(0);
});

it('aborts the signal and rejects with TimeoutError after timeoutMs', async () => {
  const operation = createPendingOperation();
  const result = runWithTimeout(1000, operation);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toBeInstanceOf(TimeoutError);
  expect(operation.mock.calls[0]?.[0].aborted).toBe(true);
});

it('rejects with an AbortError when outerSignal aborts', async () => {
  const controller = new AbortController();
  const result = runWithTimeout(1000, createPendingOperation(), controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

it('does not start the operation when outerSignal is already aborted', async () => {
  const operation = createPendingOperation();

  await expect(runWithTimeout(1000, operation, AbortSignal.abort())).rejects.toThrow();
  expect(operation).not.toHaveBeenCalled();
});
