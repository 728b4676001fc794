import { Platform } from 'react-native';
import { getBillingModule } from '../../modules/billing';
import type { BillingPeriod, BillingService } from '../services/billing';

/** The subscription's id in both App Store Connect and Play Console. */
export const PRODUCT_ID = 'app.thocket.remove_ads';

const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.thocket`;

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function parseBillingPeriod(duration: string): BillingPeriod {
  const [, count, designator = ''] = /^P(\d+)(\w)$/.exec(duration) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (unit === undefined) {
    throw new Error(
      `Expected billingPeriod to be a single-unit ISO 8601 duration, received "${duration}"`,
    );
  }
  return { unit, count: Number(count) };
}

export function createStoreBilling(): BillingService {
  const store = getBillingModule();
  return {
    async getOffer() {
      const { displayPrice, billingPeriod } = await store.getOffer(PRODUCT_ID);
      return { displayPrice, period: parseBillingPeriod(billingPeriod) };
    },
    async purchase() {
      try {
        return await store.purchase(PRODUCT_ID);
      } catch {
        return 'failed';
      }
    },
    async restore() {
      try {
        if ((await store.syncPurchases()) === 'cancelled') {
          return 'cancelled';
        }
        return (await store.hasEntitlement(PRODUCT_ID)) ? 'active' : 'notFound';
      } catch {
        return 'failed';
      }
    },
    isActive: () => store.hasEntitlement(PRODUCT_ID),
    subscribe(listener) {
      const subscription = store.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
    getManagementUrl: () =>
      Platform.OS === 'ios' ? APP_STORE_MANAGEMENT_URL : PLAY_MANAGEMENT_URL,
  };
}
