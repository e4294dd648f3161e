import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@rneui/themed';
import { useMemo, type ComponentType } from 'react';

import { ScreenErrorBoundary } from '../components/feedback/ScreenErrorBoundary';
import { AREAS } from './areas/areas';
import { settingsArea } from './areas/settings.screens';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './routes';
import { TabsScreen } from './TabsScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREENS = AREAS.flatMap((area) => Object.entries(area.screens)).filter(
  ([name]) => name !== 'Onboarding',
) as [keyof RootStackParams, ComponentType][];

/** No screen is a native modal, so toasts and dialogs are always drawn on top. */
export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }) {
  const { colors, mode } = useTheme().theme;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
    }),
    [colors, mode],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => (
          <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </ScreenErrorBoundary>
        )}
      >
        {isOnboarded || !settingsArea.screens.Onboarding ? (
          <Stack.Screen name="Tabs" component={TabsScreen} />
        ) : (
          <Stack.Screen name="Onboarding" component={settingsArea.screens.Onboarding} />
        )}
        {/* The key closes these screens when a restore ends onboarding or an erase restarts it. */}
        <Stack.Group navigationKey={isOnboarded ? 'diary' : 'onboarding'}>
          {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
