import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { systemClock } from './src/services/clock';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices({
  clock: systemClock,
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
});

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(Root);
