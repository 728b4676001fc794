import type {
  BillingService,
  SubscriptionOffer,
} from '../../src/services/billing';
import type { Switches } from '../switches';

const OFFER: SubscriptionOffer = {
  displayPrice: '£1.99',
  period: { unit: 'month', count: 1 },
};

/**
 * A store driven by three switches: `billingStore` is its availability, `billingResult` the
 * result of the next purchase or restore, and `entitlement` what the account owns.
 */
export function createFakeBilling(switches: Switches): BillingService {
  /** Resolves to whether the store is reachable, once it is no longer stalled. */
  function connectToStore(): Promise<boolean> {
    return new Promise(resolve => {
      function resolveUnlessStalled(): void {
        const { billingStore } = switches.getState();
        if (billingStore !== 'stalled') {
          unsubscribe();
          resolve(billingStore === 'reachable');
        }
      }
      const unsubscribe = switches.subscribe(resolveUnlessStalled);
      resolveUnlessStalled();
    });
  }

  async function requireConnection(): Promise<void> {
    if (!(await connectToStore())) {
      throw new Error('The billingStore switch is "unreachable"');
    }
  }

  return {
    async getOffer() {
      await requireConnection();
      return OFFER;
    },
    async purchase() {
      if (!(await connectToStore())) {
        return 'failed';
      }
      const { billingResult } = switches.getState();
      if (billingResult === 'active') {
        switches.setState({ entitlement: 'active' });
      }
      return billingResult;
    },
    async restore() {
      if (!(await connectToStore())) {
        return 'failed';
      }
      const { billingResult, entitlement } = switches.getState();
      if (billingResult === 'cancelled' || billingResult === 'failed') {
        return billingResult;
      }
      if (entitlement === 'none') {
        return 'notFound';
      }
      switches.setState({ entitlement: 'active' });
      return 'active';
    },
    async isActive() {
      await requireConnection();
      return switches.getState().entitlement === 'active';
    },
    // As with the real stores, an expiry sends no event.
    subscribe: listener =>
      switches.subscribe(({ entitlement }, previous) => {
        if (entitlement === 'active' && previous.entitlement !== 'active') {
          listener();
        }
      }),
    getManagementUrl: () => 'https://apps.apple.com/account/subscriptions',
  };
}
