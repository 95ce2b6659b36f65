import {useEffect, useState} from 'react';

/** Counts down to `deadline`, an ISO time or epoch milliseconds. Returns 0 once it has passed. */
export function useSecondsUntil(
  deadline: string | number | null | undefined,
): number {
  const deadlineMs = deadline ? new Date(deadline).getTime() : 0;
  const [, setTickCount] = useState(0);
  const remainingSeconds = countSecondsUntil(deadlineMs);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}

function countSecondsUntil(deadlineMs: number): number {
  return Math.max(Math.ceil((deadlineMs - Date.now()) / 1000), 0);
}
