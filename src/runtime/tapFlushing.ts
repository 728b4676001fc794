import type { Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Flushes pending taps when the app leaves the foreground, where the OS can end it without notice. */
export function startTapFlushing({
  services,
  tapCounter,
}: Runtime): Unsubscribe {
  const unsubscribe = services.lifecycle.subscribe(tapCounter.flushTaps);
  return () => {
    unsubscribe();
    tapCounter.flushTaps();
  };
}
