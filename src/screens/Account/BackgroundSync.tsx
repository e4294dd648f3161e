import { useBackgroundSync } from '../../hooks/useBackgroundSync';

export function BackgroundSync() {
  useBackgroundSync();
  return null;
}
