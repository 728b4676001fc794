import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';
import { createLinkAction } from './linking';
import type { RouteParams } from './routes';

/** Opens Refresh as its link does. It waits for `isReady`, because an earlier action is dropped. */
export function useNotificationPress(
  navigationRef: NavigationContainerRefWithCurrent<RouteParams>,
  isReady: boolean,
): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifications.subscribeToPress(() =>
      navigationRef.dispatch(
        createLinkAction({ routes: [{ name: 'Home' }, { name: 'Refresh' }] }),
      ),
    );
  }, [isReady, navigationRef, notifications]);
}
