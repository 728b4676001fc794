import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';

/** Focus mode keeps the visible screen awake. The system's Back leaves the mode, not the screen. */
export function useFocusMode(): [boolean, (isFocusMode: boolean) => void] {
  const { keepAwake } = useServices();
  const [isFocusMode, setIsFocusMode] = useState(false);
  const isInUse = useIsScreenActive() && isFocusMode;

  usePreventRemove(isInUse, () => setIsFocusMode(false));

  useEffect(() => {
    if (!isInUse) {
      return undefined;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isInUse, keepAwake]);

  return [isFocusMode, setIsFocusMode];
}
