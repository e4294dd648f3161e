export interface Appearance {
  /** Sets the colour scheme of the system's own views: keyboard, pickers and share sheet. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}
