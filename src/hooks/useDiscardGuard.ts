import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { getText } from '../localization/text';
import { askConfirmation } from '../stores/dialogStore';

export function askToDiscard(): Promise<boolean> {
  return askConfirmation({
    title: getText('discard.title'),
    message: getText('discard.message'),
    confirmLabel: getText('discard.confirm'),
    cancelLabel: getText('discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks before the screen closes with unsaved changes, by button or by gesture.
 * Call the returned function after a successful save, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isGuardDisabled.current) {
      navigation.dispatch(data.action);
      return;
    }
    void askToDiscard().then((shouldDiscard) => {
      if (shouldDiscard) navigation.dispatch(data.action);
    });
  });

  return function disableGuard() {
    isGuardDisabled.current = true;
  };
}
