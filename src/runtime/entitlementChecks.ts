import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

/** Stores send no event on expiry, so the check also runs on each return to the foreground. */
export function startEntitlementChecks({
  dataDeletion,
  services,
  subscription,
}: Runtime): Unsubscribe {
  subscription.checkEntitlement();
  return combineSubscriptions(
    services.billing.subscribe(subscription.checkEntitlement),
    services.lifecycle.subscribe(isActive => {
      if (isActive) {
        subscription.checkEntitlement();
      }
    }),
    dataDeletion.subscribe(phase => {
      if (phase === 'after') {
        subscription.checkEntitlement();
      }
    }),
  );
}
