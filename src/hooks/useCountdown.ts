import { useEffect, useState } from 'react';

/** Counts whole seconds down to zero. It reads the clock, so time in the background counts. */
export function useCountdown(durationSeconds: number) {
  const [now, setNow] = useState(Date.now);
  const [startedAt, setStartedAt] = useState(now);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((now - startedAt) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart() {
    const time = Date.now();
    setNow(time);
    setStartedAt(time);
  }

  return { remainingSeconds, restart };
}
