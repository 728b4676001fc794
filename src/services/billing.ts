import type { Unsubscribe } from './emitter';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface SubscriptionOffer {
  /** Formatted by the store in the account's currency, such as `£1.99`. */
  displayPrice: string;
  period: BillingPeriod;
}

/** `pending` awaits approval or payment and grants nothing until `isActive` resolves true. */
export type PurchaseResult = 'active' | 'pending' | 'cancelled' | 'failed';
export type RestoreResult = 'active' | 'notFound' | 'cancelled' | 'failed';

/** The subscription that removes ads, sold through the platform's store. */
export interface BillingService {
  /** Rejects when the store is unreachable or does not sell the subscription. */
  getOffer(): Promise<SubscriptionOffer>;
  /** Never rejects. */
  purchase(): Promise<PurchaseResult>;
  /** Never rejects. It can show a sign-in prompt, so call it only on a user action. */
  restore(): Promise<RestoreResult>;
  /**
   * Rejects when the store is unreachable. Call it at launch and on each return to the
   * foreground: stores send no event on expiry, and on Android it acknowledges new purchases.
   */
  isActive(): Promise<boolean>;
  /** `listener` runs when the store reports a purchase change; `isActive` gives the new state. */
  subscribe(listener: () => void): Unsubscribe;
  /** The store page where the user changes or cancels the subscription. */
  getManagementUrl(): string;
}
