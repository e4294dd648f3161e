import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Column } from '../components/base/Stack';
import { DatePickerHost } from '../components/feedback/DatePickerHost';
import { DialogHost } from '../components/feedback/DialogHost';
import { ToastHost } from '../components/feedback/ToastHost';
import { useDayRollover } from '../hooks/useDayRollover';
import { useIsOnboarded } from '../hooks/useIsOnboarded';
import { useLocalValue } from '../hooks/useLocalValue';
import { CACHED_ENTITLEMENT } from '../services/billing/entitlement';
import { SETTINGS } from '../services/settings/settings';
import { useDialogStore } from '../stores/dialogStore';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

/** Mounts the screens once the values that all of them depend on have loaded. */
export function AppContent({ children }: { children?: ReactNode }) {
  const settings = useLocalValue(SETTINGS);
  const entitlement = useLocalValue(CACHED_ENTITLEMENT);
  const isOnboarded = useIsOnboarded();
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  const isLoaded = settings !== undefined && entitlement !== undefined && isOnboarded !== undefined;

  useDayRollover();
  useEffect(() => {
    if (isLoaded) void hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <AppThemeProvider preference={settings.theme}>
      <Column isFlexible aria-hidden={isDialogOpen}>
        <RootNavigator isOnboarded={isOnboarded} />
      </Column>
      <BackgroundTasks />
      <ToastHost />
      <DialogHost />
      <DatePickerHost />
      {children}
    </AppThemeProvider>
  );
}
