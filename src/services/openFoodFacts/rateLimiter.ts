import type { Clock } from '../clock';

const WINDOW_MS = 60_000;

export interface RateLimiter {
  /** Counts one request, or returns false if the last minute's quota is used. */
  tryAcquire(): boolean;
  /** Refunds one request that never reached the server. */
  release(): void;
  /** Rejects every request for the next minute. */
  exhaust(): void;
}

export function createRateLimiter(clock: Clock, requestsPerMinute: number): RateLimiter {
  let requestTimesMs: number[] = [];

  return {
    tryAcquire() {
      const nowMs = clock.getNow().getTime();
      // The absolute difference keeps a clock that was set back from blocking requests.
      requestTimesMs = requestTimesMs.filter((timeMs) => Math.abs(nowMs - timeMs) < WINDOW_MS);
      if (requestTimesMs.length >= requestsPerMinute) return false;
      requestTimesMs.push(nowMs);
      return true;
    },
    release() {
      requestTimesMs.pop();
    },
    exhaust() {
      requestTimesMs = Array<number>(requestsPerMinute).fill(clock.getNow().getTime());
    },
  };
}
