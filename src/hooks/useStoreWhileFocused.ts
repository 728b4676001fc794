import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { combineSubscriptions } from '../services/emitter';

/**
 * Like zustand's `useStore`, except that a covered screen renders only when it regains focus.
 * A render beneath a keyboard would occupy the JS thread, which starts the sounds.
 */
export function useStoreWhileFocused<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) =>
      combineSubscriptions(
        navigation.addListener('focus', onChange),
        store.subscribe(() => {
          if (navigation.isFocused()) {
            onChange();
          }
        }),
      ),
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
