import { persist, createJSONStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../src/services/storage';

/** Each switch selects the behaviour of a fake. The first option is the default. The dev panel lists them all. */
export const SWITCH_OPTIONS = {
  appState: ['foreground', 'background'],
  network: ['online', 'offline'],
  photos: ['available', 'denied', 'cancelled', 'failed'],
  rankingRivals: ['sample', 'none'],
  /** Selecting `erased` deletes the players that joined. `unconfigured` applies at the next launch. */
  rankingServer: ['available', 'timeout', 'erased', 'unconfigured'],
  storage: ['available', 'full'],
  ads: ['house', 'placeholder'],
  billingStore: ['reachable', 'unreachable', 'stalled'],
  billingResult: ['active', 'pending', 'cancelled', 'failed'],
  entitlement: ['none', 'active', 'restorable'],
  notifications: ['persistent', 'transient', 'denied', 'failing'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
export type SwitchValues = {
  [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number];
};
export type Switches = StoreApi<SwitchValues>;

const DEFAULT_VALUES = Object.fromEntries(
  Object.entries(SWITCH_OPTIONS).map(([name, options]) => [name, options[0]]),
) as SwitchValues;

/** The values persist in `devStorage`, so they hold across a restart of the app. */
export function createSwitches(devStorage: KeyValueStorage): Switches {
  return createStore(
    persist(() => DEFAULT_VALUES, {
      name: 'switches',
      storage: createJSONStorage(() => ({
        getItem: key => devStorage.getString(key) ?? null,
        setItem: (key, value) => devStorage.set(key, value),
        removeItem: key => devStorage.remove(key),
      })),
    }),
  );
}
