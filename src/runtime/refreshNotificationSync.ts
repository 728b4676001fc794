import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** A reboot, a swipe or, on iOS, a press removes the notification, so each opening posts it again. */
export function startRefreshNotificationSync({
  dataDeletion,
  refreshNotification,
  services,
}: Runtime): Unsubscribe {
  refreshNotification.syncNotification();
  return combineSubscriptions(
    services.lifecycle.subscribe(isActive => {
      if (isActive) {
        refreshNotification.syncNotification();
      }
    }),
    dataDeletion.subscribe(phase => {
      if (phase === 'after') {
        refreshNotification.disableNotification();
      }
    }),
  );
}
