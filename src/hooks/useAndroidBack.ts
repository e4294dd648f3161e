import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled`, Android's back button and gesture call `onBack` instead of navigating, unless
 * another screen covers the caller's.
 */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const navigation = useContext(NavigationContext);
  // A stable subscription keeps its position: the newest listener has priority.
  const handleBack = useEffectEvent(() => {
    if (navigation?.isFocused() === false) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
