import type { Unsubscribe } from './emitter';

/** Whether the device has a network connection. A connection does not imply a reachable server. */
export interface Connectivity {
  /** Calls `listener` when the state changes. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
