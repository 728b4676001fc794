import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useIsAppActive';

/** True while this screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}
