import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Call it before rendering. React Native's own mock never calls or removes a listener. */
export function mockAppState(): void {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventType, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function emitAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}
