import { flushPromises } from '../../testing/flushPromises';
import {
  createNotifeeModule,
  resetNativePlatform,
} from '../../testing/nativePlatform';

// The values that the native module sends. Notifee cannot be imported before that module exists.
const EventType = { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3 };
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const ANDROID_BACKGROUND_TASK = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

function loadAdapter(os) {
  const native = createNotifeeModule();
  const platform = resetNativePlatform(os, { NotifeeApiModule: native });
  const adapter = require('./notifications');
  adapter.registerNotificationHandlers();
  return {
    ...platform,
    native,
    notifications: adapter.createDeviceNotifications(),
    emitEvent: (name, event) =>
      platform.reactNative.DeviceEventEmitter.emit(name, event),
  };
}

const createEvent = (type, id = 'refresh') => ({
  type,
  detail: { notification: { id } },
});

describe.each(['android', 'ios'])('on %s', os => {
  test('a granted prompt resolves true', async () => {
    const { notifications, native } = loadAdapter(os);

    expect(await notifications.requestPermission()).toBe(true);
    expect(native.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a denied prompt resolves false', async () => {
    const { notifications, native } = loadAdapter(os);
    native.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
    });

    expect(await notifications.requestPermission()).toBe(false);
  });

  test('a native display error rejects', async () => {
    const { notifications, native } = loadAdapter(os);
    native.displayNotification.mockRejectedValue(new Error('no icon'));

    await expect(notifications.showNotification()).rejects.toThrow('no icon');
  });

  test.each([
    ['the body', EventType.PRESS],
    ['the action', EventType.ACTION_PRESS],
  ])('a press on %s reaches the listener', (_, type) => {
    const { notifications, emitEvent } = loadAdapter(os);
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitEvent(FOREGROUND_EVENT, createEvent(type));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a dismissal', createEvent(EventType.DISMISSED)],
    ['a delivery', createEvent(EventType.DELIVERED)],
    ['a press on another notification', createEvent(EventType.PRESS, 'other')],
  ])('%s is ignored', (_, event) => {
    const { notifications, emitEvent } = loadAdapter(os);
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitEvent(FOREGROUND_EVENT, event);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a press before the app mounts reaches the first listener only', () => {
    const { notifications, emitEvent } = loadAdapter(os);
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    emitEvent(FOREGROUND_EVENT, createEvent(EventType.PRESS));

    notifications.subscribeToPress(firstListener)();
    notifications.subscribeToPress(secondListener);

    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(secondListener).not.toHaveBeenCalled();
  });
});

describe('on android', () => {
  test('the notification is ongoing, on a low-importance channel, and launches the app', async () => {
    const { notifications, native } = loadAdapter('android');

    await notifications.showNotification();

    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'refresh',
      importance: 2,
    });
    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: 'refresh',
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      pressAction: { launchActivity: 'default' },
      actions: [{ pressAction: { launchActivity: 'default' } }],
    });
  });

  test('cancelling removes the notification by its id', async () => {
    const { notifications, native } = loadAdapter('android');

    await notifications.cancelNotification();

    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
      'refresh',
    ]);
  });

  test('a blocked channel counts as denied', async () => {
    const { notifications, native } = loadAdapter('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.hasPermission()).toBe(false);
  });

  test('the press that launched the activity reaches the listener', async () => {
    const { notifications, native } = loadAdapter('android');
    native.getInitialNotification.mockResolvedValue({
      notification: { id: 'refresh' },
    });
    const listener = jest.fn();

    notifications.subscribeToPress(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a press in the background reaches the listener', async () => {
    const { notifications, runHeadlessTask } = loadAdapter('android');
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    await runHeadlessTask(
      ANDROID_BACKGROUND_TASK,
      createEvent(EventType.PRESS),
    );

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('system settings open on the notification page', async () => {
    const { notifications, native } = loadAdapter('android');

    await notifications.openSystemSettings();

    expect(native.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on ios', () => {
  test('the notification is silent and its action opens the app', async () => {
    const { notifications, native } = loadAdapter('ios');

    await notifications.showNotification();

    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: 'refresh', actions: [{ foreground: true }] },
    ]);
    expect(native.displayNotification.mock.lastCall[0].ios).toMatchObject({
      categoryId: 'refresh',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        sound: false,
      },
    });
  });

  test('the notification is reported as not persistent', () => {
    expect(loadAdapter('ios').notifications.isPersistent).toBe(false);
  });

  test('a press in the background reaches the listener', () => {
    const { notifications, emitEvent } = loadAdapter('ios');
    const listener = jest.fn();
    notifications.subscribeToPress(listener);

    emitEvent(IOS_BACKGROUND_EVENT, createEvent(EventType.PRESS));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('system settings open on the app’s page', async () => {
    const { notifications, reactNative } = loadAdapter('ios');

    await notifications.openSystemSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
