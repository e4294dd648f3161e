import type { TextStyle } from 'react-native';

/** A 4-point grid: `lg` is the screen gutter and `md` the gap between cards. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { tile: 12, control: 14, card: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_TARGET = 44;
/** A text field with its border. Controls that share its row have the same height. */
export const FIELD_HEIGHT = MIN_TOUCH_TARGET + 2;
export const ANIMATION_DURATION_MS = 250;

/** Android's largest scale. iOS goes up to 3.6, where one word is wider than the screen. */
export const FONT_SCALE_LIMIT = 2;
/** Caps font scaling for text inside a shape of fixed size, such as a ring or a tab. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
