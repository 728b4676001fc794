import { EventEmitter, requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createStoreBilling, PRODUCT_ID } from './billing';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: jest.fn(),
}));

const storeError = new Error('Store unavailable');
let store;
let billing;

beforeEach(() => {
  store = Object.assign(new EventEmitter(), {
    getOffer: jest.fn(),
    purchase: jest.fn(),
    hasEntitlement: jest.fn(),
    syncPurchases: jest.fn().mockResolvedValue('synced'),
  });
  requireNativeModule.mockReturnValue(store);
  billing = createStoreBilling();
});

afterEach(() => jest.restoreAllMocks());

describe('getOffer', () => {
  test.each([
    ['P7D', { unit: 'day', count: 7 }],
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the period %s', async (billingPeriod, period) => {
    store.getOffer.mockResolvedValue({ displayPrice: '£1.99', billingPeriod });

    expect(await billing.getOffer()).toEqual({ displayPrice: '£1.99', period });
  });

  test.each(['', 'P1Y6M', 'P1H'])('rejects the period "%s"', async period => {
    store.getOffer.mockResolvedValue({
      displayPrice: '£1.99',
      billingPeriod: period,
    });

    await expect(billing.getOffer()).rejects.toThrow(`received "${period}"`);
  });

  test('rejects on a store error', async () => {
    store.getOffer.mockRejectedValue(storeError);

    await expect(billing.getOffer()).rejects.toBe(storeError);
  });
});

describe('purchase', () => {
  test('requests the subscription product', async () => {
    await billing.purchase();

    expect(store.purchase).toHaveBeenCalledWith(PRODUCT_ID);
  });

  test.each(['active', 'pending', 'cancelled'])('returns %s', async result => {
    store.purchase.mockResolvedValue(result);

    expect(await billing.purchase()).toBe(result);
  });

  test('returns failed on a store error', async () => {
    store.purchase.mockRejectedValue(storeError);

    expect(await billing.purchase()).toBe('failed');
  });
});

describe('restore', () => {
  test.each([
    [true, 'active'],
    [false, 'notFound'],
  ])('maps entitlement %s to %s', async (hasEntitlement, expected) => {
    store.hasEntitlement.mockResolvedValue(hasEntitlement);

    expect(await billing.restore()).toBe(expected);
  });

  test('returns cancelled when the sign-in prompt is dismissed', async () => {
    store.syncPurchases.mockResolvedValue('cancelled');

    expect(await billing.restore()).toBe('cancelled');
  });

  test.each(['syncPurchases', 'hasEntitlement'])(
    'returns failed when %s rejects',
    async methodName => {
      store[methodName].mockRejectedValue(storeError);

      expect(await billing.restore()).toBe('failed');
    },
  );
});

describe('isActive', () => {
  test.each([true, false])('returns entitlement %s', async hasEntitlement => {
    store.hasEntitlement.mockResolvedValue(hasEntitlement);

    expect(await billing.isActive()).toBe(hasEntitlement);
  });

  test('rejects on a store error instead of reporting expiry', async () => {
    store.hasEntitlement.mockRejectedValue(storeError);

    await expect(billing.isActive()).rejects.toBe(storeError);
  });
});

test('a listener receives purchase changes until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribe(listener);

  store.emit('onPurchasesChange');
  unsubscribe();
  store.emit('onPurchasesChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 'https://apps.apple.com/'],
  ['android', 'https://play.google.com/'],
])('the management URL on %s is at %s', (platform, origin) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(billing.getManagementUrl()).toContain(origin);
});
