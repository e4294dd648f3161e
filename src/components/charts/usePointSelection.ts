import { useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

/** A drag that passes the vertical limit first scrolls the screen instead. */
const ACTIVATION_OFFSET_X = 6;
const FAILURE_OFFSET_Y = 12;

/**
 * Selects one of `pointCount` data points by drag, tap or accessibility action. `findIndex` maps a
 * horizontal position to a fractional index.
 */
export function usePointSelection(pointCount: number, findIndex: (x: number) => number) {
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const clampIndex = (index: number) => Math.min(pointCount - 1, Math.max(0, Math.round(index)));
  const selectedIndex = requestedIndex === null ? null : clampIndex(requestedIndex);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onUpdate(({ x }) => setRequestedIndex(clampIndex(findIndex(x))))
    .onEnd(() => setRequestedIndex(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const index = clampIndex(findIndex(x));
      setRequestedIndex(index === selectedIndex ? null : index);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setRequestedIndex(clampIndex((selectedIndex ?? pointCount - 1) + step));
  }

  return { selectedIndex, gesture: Gesture.Race(drag, tap), handleAccessibilityAction };
}
