import type { Network } from './network';

export interface SettableNetwork extends Network {
  /** Notifies the listeners only when `isOnline` differs from the current state. */
  setOnline(isOnline: boolean): void;
}

export function createSettableNetwork(): SettableNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
