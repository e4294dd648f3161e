import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createPhoneNetwork } from '../../../src/services/device/phoneNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

describe('createPhoneNetwork', () => {
  it('disables reachability requests', () => {
    createPhoneNetwork();
    expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, isOnline) => {
    const network = createPhoneNetwork();
    emitState(isConnected);
    expect(network.isOnline()).toBe(isOnline);
  });

  it('notifies a listener only of changes', () => {
    const listener = jest.fn();
    createPhoneNetwork().subscribe(listener);
    [true, false, false, true].forEach(emitState);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
