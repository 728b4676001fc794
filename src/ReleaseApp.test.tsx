import {
  createAndroidWidgetModule,
  createNotifeeModule,
  resetNativePlatform,
} from '../testing/nativePlatform';

// Only native libraries and native modules are replaced. Every adapter in src/native is real.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const addListener = () => ({ remove: () => {} });
  const ownModules = {
    ThocketAudioRoute: { addListener },
    ThocketBilling: { addListener, hasEntitlement: jest.fn(async () => false) },
    ThocketWidgetStorage: { publishSnapshot: jest.fn(async () => {}) },
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: name =>
      ownModules[name] ?? expo.requireNativeModule(name),
  };
});
jest.mock('react-native-audio-api', () => {
  const { createFakeAudio } = require('../dev/fakes/audio');
  const { context, decodeAsset } = createFakeAudio();
  const addListener = () => ({ remove: () => {} });
  return {
    AudioContext: jest.fn(() =>
      Object.assign(context, { decodeAudioData: decodeAsset }),
    ),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: addListener,
    },
    PlaybackNotificationManager: { addEventListener: addListener },
  };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-fs', () => ({ exists: async () => false }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-share', () => ({}));

// Each test loads the whole app again, and the first one also compiles it.
jest.setTimeout(120_000);

function importEntry(os, entryPath = '../index') {
  const androidWidget = createAndroidWidgetModule();
  const platform = resetNativePlatform(os, {
    AndroidWidget: androidWidget,
    NotifeeApiModule: createNotifeeModule(),
  });
  require(entryPath);
  return { ...platform, androidWidget };
}

async function mountRootComponent() {
  const [RootComponent] = require('expo').registerRootComponent.mock.lastCall;
  const { act, render } = require('@testing-library/react-native/pure');
  const view = await render(<RootComponent />);
  await view.findByTestId('home-screen');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return view;
}

afterEach(async () => {
  await require('@testing-library/react-native/pure').cleanup();
  jest.clearAllTimers();
});

describe.each(['android', 'ios'])('on %s', os => {
  test.each(['../index', '../index.dev'])(
    'importing %s starts no audio',
    entryPath => {
      importEntry(os, entryPath);

      const { AudioContext, AudioManager } = require('react-native-audio-api');
      expect(AudioContext).not.toHaveBeenCalled();
      expect(AudioManager.setAudioSessionOptions).not.toHaveBeenCalled();
    },
  );

  test('importing the entry leaves no timer running', async () => {
    importEntry(os);

    // Libraries defer part of their setup by one tick.
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('the release entry opens Home with audio, a house ad and a store check', async () => {
    importEntry(os);

    const view = await mountRootComponent();

    expect(view.queryAllByTestId('ad-banner-link')).toHaveLength(1);
    expect(
      require('react-native-audio-api').AudioContext,
    ).toHaveBeenCalledTimes(1);
    expect(
      require('expo').requireNativeModule('ThocketBilling').hasEntitlement,
    ).toHaveBeenCalled();
  });
});

test('on android, launch draws both widgets', async () => {
  const { androidWidget } = importEntry('android');

  await mountRootComponent();

  expect(
    androidWidget.drawWidgetById.mock.calls.map(([, name]) => name),
  ).toEqual(['SmallWidget', 'MediumWidget']);
});

test('on ios, launch publishes the snapshot to the App Group', async () => {
  importEntry('ios');

  await mountRootComponent();

  const { publishSnapshot } = require('expo').requireNativeModule(
    'ThocketWidgetStorage',
  );
  expect(JSON.parse(publishSnapshot.mock.lastCall[0]).tapCount).toBe(0);
});

test.each(['../index', '../index.dev'])(
  '%s draws a widget without mounting the app',
  async entryPath => {
    const { androidWidget, runHeadlessTask } = importEntry(
      'android',
      entryPath,
    );

    await runHeadlessTask('RNWidgetBackgroundTask', {
      widgetAction: 'WIDGET_ADDED',
      widgetName: 'SmallWidget',
      width: 160,
      height: 160,
    });

    expect(androidWidget.drawWidgetById).toHaveBeenCalledTimes(1);
    expect(
      require('react-native-audio-api').AudioContext,
    ).not.toHaveBeenCalled();
  },
);
