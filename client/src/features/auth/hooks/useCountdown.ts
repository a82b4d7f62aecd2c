import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 500;

type Countdown = { remainingSeconds: number; start: (durationSeconds: number) => void };

/** Counts toward a deadline instead of counting ticks, because timers pause while the user reads the text message. */
export const useCountdown = (initialSeconds = 0): Countdown => {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [deadlineMs, isRunning]);

  const start = (durationSeconds: number): void => {
    setDeadlineMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  };

  return { remainingSeconds, start };
};
