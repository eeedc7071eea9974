import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (isRunning) {
      const updateElapsed = () => setElapsedSeconds(Math.round((Date.now() - startedAt) / 1000));
      const timer = setInterval(updateElapsed, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning, startedAt]);

  function restartCountdown() {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  }

  return { secondsLeft: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
