import { vi } from 'vitest';

/** Moves and freezes `Date` until the test ends. Timers keep running. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

export function freezeClock(): void {
  advanceClock(0);
}
