import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationService } from '../services/notifications';
import type { Database } from './persistence/database';
import { createStoredValue } from './persistence/storedValue';

export type NotificationError = 'denied' | 'failed';

/** Operations run in call order and never reject; `errorStore` reports their failures. */
export interface RefreshNotificationStore {
  enabledStore: StoreApi<boolean>;
  errorStore: StoreApi<NotificationError | null>;
  /** Requests permission first, and stays disabled when that is denied. */
  enableNotification(): Promise<void>;
  disableNotification(): Promise<void>;
  /** Posts an enabled notification again, or one that was denied and has since been allowed. Never prompts. */
  syncNotification(): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export function createRefreshNotificationStore(
  database: Database,
  notifications: NotificationService,
): RefreshNotificationStore {
  const isEnabled = createStoredValue(
    database,
    'refreshNotification',
    z.boolean(),
    false,
  );
  const errorStore = createStore<NotificationError | null>(() => null);
  // The permission prompt itself backgrounds the app, so a sync can start during a request.
  let queue = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    queue = queue.then(operation).catch(() => errorStore.setState('failed'));
    return queue;
  }

  async function showIfPermitted(isPermitted: boolean): Promise<void> {
    errorStore.setState(isPermitted ? null : 'denied');
    if (isPermitted) {
      await notifications.showNotification();
      if (!isEnabled.get() && !isEnabled.set(true)) {
        await notifications.cancelNotification();
      }
    }
  }

  return {
    enabledStore: isEnabled.store,
    errorStore,
    enableNotification: () =>
      enqueueOperation(async () =>
        showIfPermitted(await notifications.requestPermission()),
      ),
    disableNotification: () =>
      enqueueOperation(async () => {
        await notifications.cancelNotification();
        isEnabled.reset();
        errorStore.setState(null);
      }),
    syncNotification: () =>
      enqueueOperation(async () => {
        if (isEnabled.get() || errorStore.getState() === 'denied') {
          await showIfPermitted(await notifications.hasPermission());
        }
      }),
    openSystemSettings: () =>
      enqueueOperation(notifications.openSystemSettings),
  };
}
