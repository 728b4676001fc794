import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { refreshNotificationStrings as strings } from '../localization/refreshNotification';
import type { NotificationService } from '../services/notifications';
import { COLORS } from '../styles/colors';

/** Identifies the notification, its Android channel and its iOS category. */
const REFRESH_ID = 'refresh';
const START_ACTION_ID = 'start';

const NOTIFICATION: Notification = {
  id: REFRESH_ID,
  title: strings.title,
  body: strings.body,
  android: {
    channelId: REFRESH_ID,
    smallIcon: 'ic_notification',
    color: COLORS.light.primary,
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: { id: 'default', launchActivity: 'default' },
    actions: [
      {
        title: strings.action,
        pressAction: { id: START_ACTION_ID, launchActivity: 'default' },
      },
    ],
  },
  ios: {
    categoryId: REFRESH_ID,
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {
      list: true,
      banner: false,
      sound: false,
      badge: false,
    },
  },
};

// Notifee's handlers are process-wide, and a press can arrive before the app has mounted.
let pressListener: (() => void) | null = null;
let hasPendingPress = false;

function deliverPress(): void {
  hasPendingPress = pressListener === null;
  pressListener?.();
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
  if (isPress && detail.notification?.id === REFRESH_ID) {
    deliverPress();
  }
}

/** Android reports the press that launched the activity here; iOS reports it as an event. */
async function deliverInitialPress(): Promise<void> {
  const initial = await notifee.getInitialNotification().catch(() => null);
  if (initial?.notification.id === REFRESH_ID) {
    deliverPress();
  }
}

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(REFRESH_ID))
  );
}

export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

export function createDeviceNotifications(): NotificationService {
  const isAndroid = Platform.OS === 'android';
  return {
    isPersistent: isAndroid,
    hasPermission,
    async requestPermission() {
      await notifee.requestPermission({ sound: false, badge: false });
      return hasPermission();
    },
    async showNotification() {
      // Each of these two calls does nothing on the other platform.
      await notifee.createChannel({
        id: REFRESH_ID,
        name: strings.channelName,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await notifee.setNotificationCategories([
        {
          id: REFRESH_ID,
          actions: [
            { id: START_ACTION_ID, title: strings.action, foreground: true },
          ],
        },
      ]);
      await notifee.displayNotification(NOTIFICATION);
    },
    cancelNotification: () => notifee.cancelNotification(REFRESH_ID),
    openSystemSettings: () =>
      isAndroid ? notifee.openNotificationSettings() : Linking.openSettings(),
    subscribeToPress(listener) {
      pressListener = listener;
      if (hasPendingPress) {
        deliverPress();
      } else if (isAndroid) {
        deliverInitialPress();
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
