import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  BillingService,
  PurchaseResult,
  RestoreResult,
  SubscriptionOffer,
} from '../services/billing';
import type { Database } from './persistence/database';

const CACHE_KEY = 'adsRemoved';

export type BillingOperation = 'purchase' | 'restore';

export type BillingOutcome =
  | { operation: 'purchase'; result: PurchaseResult }
  | { operation: 'restore'; result: RestoreResult };

export type OfferState =
  | { status: 'loading' }
  | { status: 'error' }
  | ({ status: 'ready' } & SubscriptionOffer);

export interface SubscriptionState {
  /** The store's last answer. It persists, and holds while the store is unreachable. */
  adsRemoved: boolean;
  offer: OfferState;
  runningOperation: BillingOperation | null;
  /** The result of the last operation. It clears when `adsRemoved` changes. */
  outcome: BillingOutcome | null;
}

export interface SubscriptionStore {
  store: StoreApi<SubscriptionState>;
  /** Queries the store and updates `adsRemoved`. Never rejects. */
  checkEntitlement(): Promise<void>;
  /** Reloads the offer and clears `outcome`, unless a purchase is pending. Never rejects. */
  loadOffer(): Promise<void>;
  /** Does nothing while another operation runs. */
  runOperation(operation: BillingOperation): Promise<void>;
}

export function createSubscriptionStore(
  database: Database,
  billing: BillingService,
): SubscriptionStore {
  // The subscription belongs to the store account, so it outlives "delete all".
  database.retainKey(CACHE_KEY);
  const store = createStore<SubscriptionState>(() => ({
    adsRemoved: database.read(CACHE_KEY, z.boolean()) ?? false,
    offer: { status: 'loading' },
    runningOperation: null,
    outcome: null,
  }));
  /** Increases with each query and purchase, so that a slow, older answer is discarded. */
  let latestRevision = 0;

  function setAdsRemoved(adsRemoved: boolean): void {
    if (adsRemoved !== store.getState().adsRemoved) {
      database.write(CACHE_KEY, adsRemoved);
      store.setState({ adsRemoved, outcome: null });
    }
  }

  async function checkEntitlement(): Promise<void> {
    const revision = ++latestRevision;
    const isActive = await billing.isActive().catch(() => undefined);
    if (isActive !== undefined && revision === latestRevision) {
      setAdsRemoved(isActive);
    }
  }

  async function loadOffer(): Promise<void> {
    store.setState(({ outcome }) => ({
      offer: { status: 'loading' },
      outcome: outcome?.result === 'pending' ? outcome : null,
    }));
    try {
      const offer = await billing.getOffer();
      store.setState({ offer: { status: 'ready', ...offer } });
    } catch {
      store.setState({ offer: { status: 'error' } });
    }
  }

  async function runOperation(operation: BillingOperation): Promise<void> {
    if (store.getState().runningOperation) {
      return;
    }
    store.setState({ runningOperation: operation, outcome: null });
    const outcome: BillingOutcome =
      operation === 'purchase'
        ? { operation, result: await billing.purchase() }
        : { operation, result: await billing.restore() };
    if (outcome.result === 'active') {
      latestRevision++;
      setAdsRemoved(true);
    }
    store.setState({ runningOperation: null, outcome });
  }

  return { store, checkEntitlement, loadOffer, runOperation };
}
