import { useEffect } from 'react';
import { create } from 'zustand';

import { askToDiscard } from '../../hooks/useDiscardGuard';

export const useHasUnsavedInput = create<boolean>(() => false);

/** Tells the sheet that leaving the calling step would lose what the user typed. */
export function useUnsavedInput(hasUnsavedInput: boolean): void {
  useEffect(() => {
    useHasUnsavedInput.setState(hasUnsavedInput, true);
    return () => useHasUnsavedInput.setState(false, true);
  }, [hasUnsavedInput]);
}

/** Calls `onLeave`, after asking if the current step has unsaved input. */
export function leaveStep(onLeave: () => void): void {
  if (!useHasUnsavedInput.getState()) {
    onLeave();
    return;
  }
  void askToDiscard().then((shouldDiscard) => {
    if (shouldDiscard) onLeave();
  });
}
