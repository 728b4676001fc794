import { createEmitter } from '../../src/services/emitter';
import type { NotificationService } from '../../src/services/notifications';
import type { Switches } from '../switches';

export interface FakeNotifications extends NotificationService {
  state: { isShown: boolean; requestCount: number };
  pressNotification(): void;
}

/** Follows the `notifications` switch. Opening the system settings grants the permission. */
export function createFakeNotifications(switches: Switches): FakeNotifications {
  const presses = createEmitter();
  const state = { isShown: false, requestCount: 0 };
  const hasPermission = async (): Promise<boolean> =>
    switches.getState().notifications !== 'denied';

  return {
    state,
    get isPersistent() {
      return switches.getState().notifications !== 'transient';
    },
    hasPermission,
    requestPermission() {
      state.requestCount++;
      return hasPermission();
    },
    async showNotification() {
      if (switches.getState().notifications === 'failing') {
        throw new Error('The notifications switch is "failing"');
      }
      state.isShown = true;
    },
    async cancelNotification() {
      state.isShown = false;
    },
    async openSystemSettings() {
      switches.setState({ appState: 'background' });
      switches.setState({
        appState: 'foreground',
        notifications: 'persistent',
      });
    },
    subscribeToPress: presses.subscribe,
    pressNotification: presses.emit,
  };
}
