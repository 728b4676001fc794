import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isActive);
}
