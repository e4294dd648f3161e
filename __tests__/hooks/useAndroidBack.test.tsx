import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from '../../src/hooks/useAndroidBack';

describe('useAndroidBack', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [true, 1],
    [false, 0],
  ])('in a screen whose focus is %s calls onBack %i times', (isFocused, expectedCallCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const navigation = { isFocused: () => isFocused } as ContextType<typeof NavigationContext>;
    const onBack = jest.fn();
    renderHook(() => useAndroidBack(true, onBack), {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });

    const listener = addEventListener.mock.lastCall?.[1] as () => boolean;
    expect(listener()).toBe(isFocused);
    expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
  });
});
