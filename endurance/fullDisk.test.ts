import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleData } from '../dev/seeds';
import { serializeExport } from '../src/domain/exportFile';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { COUNT_IN_DURATION_MS, ROUND_DURATION_MS } from '../src/domain/tapGame';
import { commonStrings } from '../src/localization/common';
import { settingsStrings } from '../src/localization/settings';
import { pressElement } from '../testing/interactions';
import { createTouchDriver } from '../testing/keyboardDriver';
import { readStoredData, readStoredTexts } from '../testing/storedData';
import { TODAY } from '../testing/testServices';
import { createDevice, SETTLE_MS } from './testing/device';
import { getToastMessage } from './testing/elements';

const SEED = createSampleData(TODAY);
const EXPORT_TEXT = serializeExport(
  { ...createSampleData('2026-01-31'), settings: DEFAULT_SETTINGS },
  new Date('2026-01-31'),
);

async function pressElements(...testIds) {
  for (const testId of testIds) {
    await pressElement(testId);
  }
}

async function openScreen(path) {
  const device = createDevice(SEED);
  await device.launchApp(path);
  await device.advanceClocks(SETTLE_MS);
  return device;
}

async function tapKey(device, area) {
  await createTouchDriver(area).tapKey(0);
  await device.advanceClocks(SETTLE_MS);
}

async function moveSlider(testId, value) {
  await fireEvent(screen.getByTestId(testId), 'valueChange', value);
  await fireEvent(screen.getByTestId(testId), 'slidingComplete', value);
}

const editDesign = () =>
  pressElements('studio-material-tab', 'studio-material-option-metal');
const joinRanking = () => pressElement('ranking-join-button');

async function renamePlayer() {
  await pressElement('ranking-rename-button');
  await fireEvent.changeText(screen.getByTestId('ranking-name-input'), 'Ada');
  await pressElement('ranking-save-button');
}

/** `prepare` runs while the disk has space, `write` once it is full, and `verify` checks the screen. */
const WRITING_ACTIONS = [
  ...['board/night_drive', 'refresh', 'play'].map(path => ({
    name: `tapping on /${path}`,
    path,
    write: device => tapKey(device, path.split('/')[0]),
  })),
  {
    name: 'opening a design',
    path: '',
    write: () => pressElement('home-favorite-card-0'),
  },
  {
    name: 'adding a favourite',
    path: 'board/sample_0',
    write: () => pressElement('board-favorite-button'),
    verify: () => expect(screen.getByLabelText(/^Add /)).toBeOnTheScreen(),
  },
  { name: 'editing a design', path: 'studio/sample_0', write: editDesign },
  ...['sample_0', 'night_drive'].map(designId => ({
    name: `saving the design ${designId}`,
    path: `studio/${designId}`,
    prepare: editDesign,
    write: () => pressElement('studio-save-button'),
    verify: () =>
      expect(screen.getByTestId('studio-save-button')).toBeEnabled(),
  })),
  {
    name: 'saving a design on leaving Studio',
    path: 'studio/sample_0',
    prepare: editDesign,
    write: () =>
      pressElements('header-back-button', 'studio-unsaved-dialog-save'),
    verify: () =>
      expect(screen.getByTestId('studio-save-button')).toBeEnabled(),
  },
  {
    name: 'duplicating a design',
    path: 'studio/sample_0',
    write: () => pressElements('studio-name-button', 'studio-duplicate-button'),
    verify: () =>
      expect(screen.getByTestId('studio-name-text')).toHaveTextContent(
        'My Board 1',
      ),
  },
  {
    name: 'playing a Session',
    path: 'session',
    prepare: () => pressElement('session-start-button'),
    write: async device => {
      await device.advanceClocks(61_000);
      await pressElement('session-stop-button');
    },
    verify: () =>
      expect(screen.getByTestId('session-retry-button')).toBeOnTheScreen(),
  },
  {
    name: 'finishing a game',
    path: 'game',
    prepare: async device => {
      await pressElement('game-start-button');
      await device.advanceClocks(COUNT_IN_DURATION_MS + 500);
      await fireEvent(
        screen.getAllByLabelText(/, lit$/)[0],
        'accessibilityTap',
      );
      await device.advanceClocks(SETTLE_MS);
    },
    write: device => device.advanceClocks(ROUND_DURATION_MS),
    verify: () =>
      expect(screen.getByTestId('game-retry-button')).toBeOnTheScreen(),
  },
  {
    name: 'applying a switch in the Sound Lab',
    path: 'lab',
    prepare: () =>
      pressElements(
        'lab-mode-option-ab',
        'lab-pick-b-button',
        'lab-finish-button',
      ),
    write: () => pressElement('lab-apply-button'),
    verify: () =>
      expect(screen.getByTestId('lab-apply-button')).toBeOnTheScreen(),
  },
  ...[
    'settings-theme-dark',
    'settings-reduced-motion-toggle',
    'settings-notification-toggle',
  ].map(testId => ({
    name: `selecting ${testId}`,
    path: 'settings',
    write: () => pressElement(testId),
    verify: () => expect(screen.getByTestId(testId)).not.toBeChecked(),
  })),
  ...['settings-volume-slider', 'settings-vibration-slider'].map(testId => ({
    name: `moving ${testId}`,
    path: 'settings',
    write: () => moveSlider(testId, 35),
    verify: () => expect(screen.queryByText('35%')).toBeNull(),
  })),
  {
    name: 'subscribing',
    path: 'settings',
    write: () => pressElement('settings-subscribe-button'),
  },
  {
    name: 'importing a file',
    path: 'settings',
    prepare: device => device.services.files.setPickedText(EXPORT_TEXT),
    write: () => pressElements('settings-import-row', 'import-confirm-button'),
  },
  {
    name: 'joining the ranking',
    path: 'ranking',
    write: joinRanking,
    verify: () =>
      expect(screen.getByTestId('ranking-join-button')).toBeOnTheScreen(),
  },
  {
    name: 'renaming the player',
    path: 'ranking',
    prepare: joinRanking,
    write: renamePlayer,
    verify: () =>
      expect(screen.getByTestId('ranking-rename-dialog')).toHaveTextContent(
        commonStrings.storageFull,
        { exact: false },
      ),
  },
  {
    name: 'leaving the ranking',
    path: 'ranking',
    prepare: joinRanking,
    write: () =>
      pressElements('ranking-leave-button', 'ranking-leave-dialog-confirm'),
    verify: () =>
      expect(screen.getByTestId('ranking-leave-button')).toBeOnTheScreen(),
  },
  {
    name: 'starting a new week',
    path: '',
    write: async device => {
      device.services.clock.setDate(new Date('2027-03-15T10:00:00'));
      await device.advanceClocks(SETTLE_MS);
    },
  },
];

test.each(WRITING_ACTIONS)(
  '$name on a full disk gives a message and keeps the stored data',
  async ({ path, prepare, write, verify }) => {
    const device = await openScreen(path);
    await prepare?.(device);
    const initialTexts = readStoredTexts(device.services.storage);
    await device.setSwitches({ storage: 'full' });

    await write(device);

    expect(getToastMessage()).toBe(commonStrings.storageFull);
    expect(readStoredTexts(device.services.storage)).toEqual(initialTexts);
    verify?.();
  },
);

test('an export file that cannot be written gives a message', async () => {
  const { services } = await openScreen('settings');
  jest
    .spyOn(services.files, 'shareJsonFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressElement('settings-export-row');

  expect(getToastMessage()).toBe(settingsStrings.exportFailed);
});

test('taps made on a full disk are stored once there is space', async () => {
  const device = await openScreen('board/night_drive');
  await device.setSwitches({ storage: 'full' });
  await tapKey(device, 'board');

  await device.setSwitches({ storage: 'available', appState: 'background' });

  expect(readStoredData(device.services.storage).dailyTaps).toContainEqual({
    date: TODAY,
    taps: SEED.dailyTaps.at(-1).taps + 1,
  });
});

test('a write that fails in the background is reported on return', async () => {
  const device = await openScreen('board/night_drive');
  await createTouchDriver('board').tapKey(0);
  await device.setSwitches({ storage: 'full', appState: 'background' });
  await device.advanceClocks(60_000);

  await device.setSwitches({ storage: 'available', appState: 'foreground' });

  expect(getToastMessage()).toBe(commonStrings.storageFull);
});

test('the app opens on a full disk with its earlier data', async () => {
  const device = createDevice(SEED);
  device.switches.setState({ storage: 'full' });

  await device.launchApp();

  expect(screen.getByTestId('home-tap-count')).toHaveTextContent(
    String(SEED.dailyTaps.at(-1).taps),
    { exact: false },
  );
});
