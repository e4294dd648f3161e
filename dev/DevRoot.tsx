import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../App';
import { DeveloperPanel } from './panel/DeveloperPanel';
import type { DevEnvironment } from './startDevEnvironment';

const SIMULATED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function DevApp({ environment }: { environment: DevEnvironment }) {
  const hasSimulatedInsets = useStore(environment.optionStore, (options) => options.insets);
  const isPanelHidden = useStore(environment.optionStore, (options) => options.panel === 'hidden');
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SafeAreaInsetsContext.Consumer>
        {(deviceInsets) => (
          <SafeAreaInsetsContext value={hasSimulatedInsets ? SIMULATED_INSETS : deviceInsets}>
            <App services={environment.services}>
              {!isPanelHidden && <DeveloperPanel environment={environment} />}
            </App>
          </SafeAreaInsetsContext>
        )}
      </SafeAreaInsetsContext.Consumer>
    </SafeAreaProvider>
  );
}

export function DevRoot({ pendingEnvironment }: { pendingEnvironment: Promise<DevEnvironment> }) {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    pendingEnvironment.then(setEnvironment, (error: unknown) => {
      console.error(error);
      setErrorMessage(String(error));
      void hideSplashScreen();
    });
  }, [pendingEnvironment]);

  if (errorMessage) return <Text style={styles.error}>{errorMessage}</Text>;
  return environment && <DevApp environment={environment} />;
}

const styles = StyleSheet.create({
  error: { marginHorizontal: 16, marginTop: 64 },
});
