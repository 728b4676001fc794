/**
 * Resets the module registry, so that libraries required afterwards load as they do on `os`,
 * with `nativeModules` in place of their native halves. Their JavaScript stays real.
 */
export function resetNativePlatform(
  os: 'android' | 'ios',
  nativeModules: Record<string, object>,
) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);
  const headlessTasks = new Map();
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  return {
    reactNative,
    runHeadlessTask: (name: string, payload: object): Promise<void> =>
      headlessTasks.get(name)()(payload),
  };
}

export function createNotifeeModule() {
  const settings = { authorizationStatus: 1, android: {}, ios: {} };
  return {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn().mockResolvedValue(settings),
    requestPermission: jest.fn().mockResolvedValue(settings),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(undefined),
    setNotificationCategories: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    cancelNotification: jest.fn().mockResolvedValue(undefined),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    openNotificationSettings: jest.fn().mockResolvedValue(undefined),
  };
}

/** A launcher that holds one instance of each widget. */
export function createAndroidWidgetModule() {
  return {
    getWidgetInfo: jest.fn(async (widgetName: string) => [
      { widgetName, widgetId: 1, width: 320, height: 160 },
    ]),
    drawWidgetById: jest.fn(),
  };
}
