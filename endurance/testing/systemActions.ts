import { act } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Dimensions } from 'react-native';
import { createSampleData } from '../../dev/seeds';
import { SWITCH_OPTIONS } from '../../dev/switches';
import { CATALOG } from '../../src/data/catalog';
import { serializeExport } from '../../src/domain/exportFile';
import { LINK_PREFIX } from '../../src/domain/links';
import { drawItem } from '../../src/domain/random';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { RANKING_TIMEOUT_MS } from '../../src/services/ranking';
import { deliverLink } from '../../testing/interactions';
import { NO_ACTIVITY, SETTLE_MS } from './device';
import { countPressedKeys } from './elements';
import { listScreenPaths } from './screenPaths';
import { IMPORTED_DATE } from './tapModel';
import type { Action, Walk } from './walk';

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 1024, height: 1366 },
];
const DATE_SHIFTS_HOURS = [-48, -1, 5, 13, 24, 24 * 7, 24 * 40];
const DESIGN_IDS = [...CATALOG.map(design => design.id), 'unknown', '%20'];
/** A refresh sends a submission and then fetches, and each can time out. */
const REQUEST_SETTLE_MS = 2 * RANKING_TIMEOUT_MS;

const EXPORT_TEXT = serializeExport(
  {
    ...createSampleData(IMPORTED_DATE, { dayCount: 1, designCount: 2 }),
    settings: DEFAULT_SETTINGS,
  },
  new Date(IMPORTED_DATE),
);
const PICKED_TEXTS = [EXPORT_TEXT, EXPORT_TEXT.slice(0, 200), '[]', null];

function drawPath({ random }: Walk) {
  const paths = listScreenPaths(drawItem(random, DESIGN_IDS));
  return drawItem(random, [...paths, 'studio', 'unknown/path']);
}

export const openLink: Action = async walk => {
  const url = LINK_PREFIX + drawPath(walk);
  walk.logAction(`open ${url}`);
  await deliverLink(url);
};

export const pressNotification: Action = async ({ device, logAction }) => {
  logAction('press the notification');
  await act(async () => device.services.notifications.pressNotification());
};

export const resizeWindow: Action = async ({ random, logAction }) => {
  const size = drawItem(random, WINDOW_SIZES);
  logAction(`resize the window to ${size.width}x${size.height}`);
  const window = { ...Dimensions.get('window'), ...size };
  await act(() => Dimensions.set({ window }));
};

export const changeDate: Action = async ({ device, random, logAction }) => {
  const { clock } = device.services;
  const date = addHours(clock.getDate(), drawItem(random, DATE_SHIFTS_HOURS));
  logAction(`set the date to ${date.toISOString()}`);
  clock.setDate(date);
};

/** Long enough, in some runs, to finish a countdown or a minute of a Session. */
export const skipTime: Action = async ({ device, random, logAction }) => {
  const seconds = drawItem(random, [1, 12, 31, 65]);
  logAction(`skip ${seconds} s`);
  device.services.clock.advanceTime(seconds * 1000);
  await act(() => device.services.audio.context.advanceSeconds(seconds));
  await device.advanceClocks(1000);
};

export const changeSwitch: Action = async ({ device, random, logAction }) => {
  const [name, options] = drawItem(
    random,
    Object.entries(SWITCH_OPTIONS).filter(([key]) => key !== 'appState'),
  );
  // An unconfigured server has no request log for `measureActivity`.
  const value = drawItem(
    random,
    options.filter(option => option !== 'unconfigured'),
  );
  logAction(`set ${name} to ${value}`);
  await device.setSwitches({ [name]: value });
};

export const changePickedFile: Action = async ({
  device,
  random,
  logAction,
}) => {
  const text = drawItem(random, PICKED_TEXTS);
  logAction(`offer a file of ${text?.length ?? 'no'} characters`);
  device.services.files.setPickedText(text);
};

export const disturbAudio: Action = async ({ device, random, logAction }) => {
  const { audio } = device.services;
  const events = {
    'begin a call': audio.beginCall,
    'unplug the headphones': audio.unplugHeadphones,
    'send remote play': () => audio.sendRemoteCommand('play'),
    'send remote pause': () => audio.sendRemoteCommand('pause'),
    'send remote stop': () => audio.sendRemoteCommand('stop'),
    'fail decoding': () => Object.assign(audio, { isDecodingFailing: true }),
  };
  const [description, emitEvent] = drawItem(random, Object.entries(events));
  logAction(description);
  await act(async () => {
    emitEvent();
  });
};

export const restoreServices: Action = async ({ device, logAction }) => {
  logAction('restore every service');
  device.services.audio.endCall();
  device.services.audio.isDecodingFailing = false;
  await device.setSwitches(device.switches.getInitialState());
};

/** Checks in the background that no key is down, every tap is stored and nothing runs. */
async function enterBackground({ device, tapModel }: Walk) {
  await device.setSwitches({ appState: 'background' });
  if (device.switches.getState().storage === 'available') {
    tapModel.expectStoredTaps();
  }
  await device.advanceClocks(SETTLE_MS);
  expect(countPressedKeys()).toBe(0);
  if (!device.services.audio.notification?.isPlaying) {
    await device.advanceClocks(REQUEST_SETTLE_MS);
    expect(await device.measureActivity(SETTLE_MS)).toEqual(NO_ACTIVITY);
  }
}

export const visitBackground: Action = async walk => {
  walk.logAction('go to the background and return');
  await enterBackground(walk);
  await walk.device.setSwitches({ appState: 'foreground' });
};

export const restartApp: Action = async walk => {
  const { device } = walk;
  const path = drawPath(walk);
  walk.logAction(`restart at "${path}"`);
  // Taps that a full disk refused exist only in memory, so the disk has space while the app quits.
  const { storage } = device.switches.getState();
  await device.setSwitches({ storage: 'available' });
  await enterBackground(walk);
  await device.quitApp();
  device.switches.setState({ appState: 'foreground', storage });
  await device.launchApp(path);
};
