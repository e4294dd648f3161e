export const lightColors = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  track: '#E8ECF3',
  divider: '#E1E6EE',
  text: '#101828',
  textSecondary: '#566377',
  primary: '#1463D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFD',
  // The macro colours are for shapes only: as text they miss a contrast of 4.5.
  protein: '#0B9466',
  carbs: '#C77A00',
  fat: '#DD4468',
  estimate: '#6941C6',
  estimateContainer: '#F0EAFD',
  error: '#C4281C',
  errorContainer: '#FDECEA',
  warning: '#8A5300',
  warningContainer: '#FFF3DC',
  inverseSurface: '#101828',
  onInverseSurface: '#FFFFFF',
  backdrop: 'rgba(8, 12, 22, 0.5)',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#0B1120',
  surface: '#161F33',
  track: '#243049',
  divider: '#243049',
  text: '#F2F5FA',
  textSecondary: '#9CAAC0',
  primary: '#62ABFF',
  onPrimary: '#06162E',
  primaryContainer: '#172F52',
  protein: '#34D399',
  carbs: '#FBBF3C',
  fat: '#FB7C98',
  estimate: '#C3AEFB',
  estimateContainer: '#2C2450',
  error: '#FF8F85',
  errorContainer: '#41202A',
  warning: '#FBBF3C',
  warningContainer: '#3A2E14',
  inverseSurface: '#F2F5FA',
  onInverseSurface: '#101828',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** The same in both modes: controls over the camera image, and QR codes, which scan dark on light. */
export const fixedColors = {
  cameraBackground: '#12161F',
  cameraControl: 'rgba(40, 46, 58, 0.8)',
  onCamera: '#FFFFFF',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};
