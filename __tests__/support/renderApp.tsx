import { act, configure, render, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { buildProfile, buildTargetSet } from './builders';
import { createTestServices } from './createTestServices';
import { storeRecords } from './storedRecords';

// The default of one second is too short for a full render of the app, or a sync, on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// The test renderer has no native views, so React Native finds no handle for the sheet's list.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

/** Test services with a profile and a target of 2,100 kcal, so the app starts on Today. */
export async function createOnboardedServices(overrides = {}) {
  const services = await createTestServices(overrides);
  await storeRecords(services, 'profile', [buildProfile()]);
  await storeRecords(services, 'targetSet', [buildTargetSet({ kcal: 2100 })]);
  return services;
}

export function mountApp(services) {
  // Database reads and animations update the app on real timers, outside any `act` call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

export async function renderApp(services) {
  const result = mountApp(services);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return result;
}

export async function openScreen(routeName, params = undefined) {
  await act(async () => navigationRef.navigate(routeName, params));
}

export function openTab(tabName) {
  return openScreen('Tabs', { screen: tabName });
}

export function waitForRoute(expectedName) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(expectedName));
}
