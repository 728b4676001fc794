import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useRuntime';

/** Focus mode keeps the visible screen awake. The system's Back leaves the mode, not the screen. */
export function useFocusMode(): [boolean, (isFocusMode: boolean) => void] {
  const { keepAwake } = useServices();
  const navigation = useNavigation();
  const [isFocusMode, setIsFocusMode] = useState(false);
  const isInUse = useIsScreenActive() && isFocusMode;

  usePreventRemove(isInUse, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      setIsFocusMode(false);
    } else {
      navigation.dispatch(action);
    }
  });

  useEffect(() => {
    if (!isInUse) {
      return undefined;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isInUse, keepAwake]);

  return [isFocusMode, setIsFocusMode];
}
