import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../theme/tokens';

/** True when the system font is so large that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
