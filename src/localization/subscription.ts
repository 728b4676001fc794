import { formatQuantity } from './format';

export const subscriptionStrings = {
  sectionTitle: 'Subscription',
  title: 'Remove ads',
  description: 'No banners anywhere. Every design and sound stays free.',
  activeTitle: 'Ads removed',
  activeDescription: 'Your subscription is active.',
  loadingOffer: 'Checking the price',
  purchasing: 'Waiting for the store',
  offerError:
    'Couldn’t reach the store, so ads stay for now. Check your connection and try again.',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  terms:
    'Renews automatically. Cancel in your store account at least a day before renewal.',
  privacyPolicy: 'Privacy policy',
  termsOfUse: 'Terms of use',
  linkError:
    'Couldn’t open the store. Open your subscriptions from the store app.',
  formatSubscribe: (
    displayPrice: string,
    periodCount: number,
    periodUnit: string,
  ): string =>
    periodCount === 1
      ? `Subscribe for ${displayPrice} a ${periodUnit}`
      : `Subscribe for ${displayPrice} every ${formatQuantity(periodCount, periodUnit)}`,
  purchaseResults: {
    active: 'Thank you for subscribing!',
    pending:
      'Your purchase is waiting for approval. Ads go as soon as the store confirms it.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    failed:
      'The store couldn’t complete the purchase, so ads stay. Check your connection and payment method, then try again.',
  },
  restoreResults: {
    active: 'Your subscription is restored.',
    notFound:
      'This store account has no active subscription. Check that you’re signed in to the one you bought it with.',
    cancelled: 'Restore cancelled. Nothing has changed.',
    failed:
      'Couldn’t restore your purchase, so ads stay. Check your connection and try again.',
  },
};
