import { addSeconds, differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

const TICK_INTERVAL_MS = 250;

/** Compares the clock with a deadline, because timers stop while the user is in the mail app. */
export function useCountdown(durationSeconds: number) {
  const { clock } = useServices();
  const [deadline, setDeadline] = useState(() => addSeconds(clock.getNow(), durationSeconds));
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, differenceInSeconds(deadline, clock.getNow(), { roundingMethod: 'ceil' })),
        ),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock, deadline, isRunning]);

  function restartCountdown(): void {
    setDeadline(addSeconds(clock.getNow(), durationSeconds));
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
