import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from './useRuntime';

const TICK_INTERVAL_MS = 100;

interface CountdownOptions {
  durationMs: number;
  /** Time passes only while this is true. */
  isRunning: boolean;
  onFinish: () => void;
}

/** Returns the remaining milliseconds on the monotonic clock. The caller renders ten times a second, so call it from a leaf. */
export function useCountdown({
  durationMs,
  isRunning,
  onFinish,
}: CountdownOptions): number {
  const { clock } = useServices();
  const [remainingMs, setRemainingMs] = useState(durationMs);
  const remainingAtPauseMs = useRef(durationMs);
  const finish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const deadlineMs = clock.getMonotonicMs() + remainingAtPauseMs.current;
    const getRemainingMs = (): number =>
      Math.max(0, deadlineMs - clock.getMonotonicMs());
    const timer = setInterval(() => {
      const nextRemainingMs = getRemainingMs();
      setRemainingMs(nextRemainingMs);
      if (nextRemainingMs === 0) {
        clearInterval(timer);
        finish();
      }
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      remainingAtPauseMs.current = getRemainingMs();
    };
  }, [clock, isRunning]);

  return remainingMs;
}
