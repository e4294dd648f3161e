import { createTheme, ThemeProvider, type ThemeMode } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';
import { spacing } from './tokens';

const THEMES = {
  light: createTheme({ mode: 'light', lightColors, spacing }),
  dark: createTheme({ mode: 'dark', darkColors, spacing }),
};

interface AppThemeProviderProps {
  preference: ThemeMode | 'system';
  children: ReactNode;
}

export function AppThemeProvider({ preference, children }: AppThemeProviderProps) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = preference === 'system' ? systemMode : preference;
  return (
    <ThemeProvider theme={THEMES[mode]}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
