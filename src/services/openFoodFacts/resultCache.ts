import type { Clock } from '../clock';

const TIME_TO_LIVE_MS = 60 * 60_000;
const MAX_ENTRY_COUNT = 200;

/**
 * Returns a function that calls `load` at most once an hour per `key`. Concurrent calls share one
 * promise, and a failed result is not kept. `load` must not reject.
 */
export function createResultCache<Result extends { status: string }>(clock: Clock) {
  const entries = new Map<string, { createdAtMs: number; promise: Promise<Result> }>();

  return async function getOrLoad(key: string, load: () => Promise<Result>): Promise<Result> {
    const nowMs = clock.getNow().getTime();
    const entry = entries.get(key);
    if (entry && nowMs - entry.createdAtMs < TIME_TO_LIVE_MS) return entry.promise;

    const [oldestKey] = entries.keys();
    if (oldestKey && entries.size >= MAX_ENTRY_COUNT) entries.delete(oldestKey);

    const promise = load();
    entries.set(key, { createdAtMs: nowMs, promise });
    const result = await promise;
    if (result.status === 'failed') entries.delete(key);
    return result;
  };
}
