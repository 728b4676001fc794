import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

/** True while this screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const isAppActive = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isActive,
  );
  return useIsFocused() && isAppActive;
}
