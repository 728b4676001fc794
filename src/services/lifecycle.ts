import type { Unsubscribe } from './emitter';

/** Whether the app is in the foreground. */
export interface Lifecycle {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
