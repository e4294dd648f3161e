import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';

import { getText } from '../localization/text';
import { navigationRef } from '../navigation/navigationRef';
import { createScreenCallback } from '../navigation/screenCallback';
import { ProRequiredError } from '../services/billing/entitlement';
import { askConfirmation } from '../stores/dialogStore';

/**
 * Runs a user action and never rejects. A failure shows an error with Retry. `ProRequiredError`
 * opens the Paywall, and a purchase runs `action` again.
 */
export async function runAction(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (error instanceof ProRequiredError) {
      const onUnlocked = createScreenCallback<void>(() => void runAction(action));
      navigationRef.navigate('Paywall', { onUnlocked });
      return;
    }
    const shouldRetry = await askConfirmation({
      title: getText('errors.actionTitle'),
      message: getText('errors.actionMessage'),
      confirmLabel: getText('common.retry'),
    });
    if (shouldRetry) await runAction(action);
  }
}

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/**
 * `runAction` for a button. Calls are ignored while one is pending and once the screen is closing,
 * so a double tap saves once.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const navigation = useContext(NavigationContext);
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function run(...args: Args): void {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    isPendingRef.current = true;
    setIsPending(true);
    void runAction(() => action(...args)).then(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { run, isPending };
}
