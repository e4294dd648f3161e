import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from './network';
import { createSettableNetwork } from './settableNetwork';

export function createPhoneNetwork(): Network {
  // By default the library polls a third-party host to test reachability.
  configure({ reachabilityShouldRun: () => false });
  const network = createSettableNetwork();
  // `isConnected` is null while the state is unknown.
  addEventListener(({ isConnected }) => network.setOnline(isConnected !== false));
  return network;
}
