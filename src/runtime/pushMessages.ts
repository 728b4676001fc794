import type { Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Shows each push message as a toast, when the entry point supplies a push service. */
export function startPushMessages({
  services: { push },
  toasts,
}: Runtime): Unsubscribe {
  push?.register();
  const unsubscribe = push?.onMessage(({ body }) => toasts.showToast(body));
  return () => unsubscribe?.();
}
