import type { Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

const POLL_INTERVAL_MS = 1000;

/** Polls the date in the foreground. A timer set for midnight would miss clock and time zone changes. */
export function startDateRollover({ services, today }: Runtime): Unsubscribe {
  let timer: ReturnType<typeof setInterval> | undefined;

  function setPolling(isActive: boolean): void {
    clearInterval(timer);
    if (isActive) {
      today.refreshDate();
      timer = setInterval(today.refreshDate, POLL_INTERVAL_MS);
    }
  }

  setPolling(services.lifecycle.isActive());
  const unsubscribe = services.lifecycle.subscribe(setPolling);
  return () => {
    unsubscribe();
    setPolling(false);
  };
}
