import { useFonts } from 'expo-font';
import { hideAsync as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorScreen } from './src/components/feedback/ErrorScreen';
import { QueryProvider } from './src/context/QueryProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { useDatabaseMigration } from './src/hooks/useDatabaseMigration';
import { getText } from './src/localization/text';
import { AppContent } from './src/navigation/AppContent';
import type { Services } from './src/services/services';
import { AppThemeProvider } from './src/theme/AppThemeProvider';
import { fontSources } from './src/theme/fonts';
import { NativeAppearance } from './src/theme/NativeAppearance';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Drawn over the screens, inside every provider. */
  children?: ReactNode;
}

function StartupError({ resetErrorBoundary }: FallbackProps) {
  return (
    <AppThemeProvider preference="system">
      <ErrorScreen
        title={getText('errors.startupTitle')}
        message={getText('errors.startupMessage')}
        onRetry={resetErrorBoundary}
      />
    </AppThemeProvider>
  );
}

function Startup({ services, children }: AppProps) {
  const isMigrated = useDatabaseMigration(services.database);
  // If the fonts fail to load, the diary is still usable in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!isMigrated || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <NativeAppearance />
        <AppContent>{children}</AppContent>
      </QueryProvider>
    </ServicesContext>
  );
}

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={StartupError} onError={() => void hideSplashScreen()}>
          <Startup {...props} />
        </ErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
