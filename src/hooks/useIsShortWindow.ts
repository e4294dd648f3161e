import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on a small phone, where content at its regular size would push an action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
