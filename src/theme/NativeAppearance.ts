import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useLocalValue } from '../hooks/useLocalValue';
import { SETTINGS } from '../services/settings/settings';

/** Applies the theme setting to the views that the system draws. */
export function NativeAppearance() {
  const { appearance } = useServices();
  const theme = useLocalValue(SETTINGS)?.theme;
  useEffect(() => {
    if (theme) appearance.setColorScheme(theme);
  }, [appearance, theme]);
  return null;
}
