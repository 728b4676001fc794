import { screen } from '@testing-library/react-native';
import { STARTER_DESIGN } from '../src/data/starterDesign';
import { EFFECTS, LED_MODES } from '../src/domain/design';
import { pressElement } from '../testing/interactions';
import { createTouchDriver } from '../testing/keyboardDriver';
import { createDevice, NO_ACTIVITY, SETTLE_MS } from './testing/device';
import { listScreenPaths } from './testing/screenPaths';

const OBSERVATION_MS = 60_000;
const ANIMATED_DESIGN = {
  ...STARTER_DESIGN,
  id: 'animated',
  isCatalog: false,
  led: { on: true, mode: LED_MODES.indexOf('wave'), color: 0, brightness: 100 },
  effects: [...EFFECTS],
  burst: 'fireworks',
};

async function openScreen(path) {
  const device = createDevice({ designs: [ANIMATED_DESIGN] });
  await device.launchApp(path);
  return device;
}

async function measureBackground(device) {
  await device.setSwitches({ appState: 'background' });
  await device.advanceClocks(SETTLE_MS);
  return device.measureActivity(OBSERVATION_MS);
}

describe('nothing runs in the background', () => {
  test.each(listScreenPaths(ANIMATED_DESIGN.id))('from /%s', async path => {
    const device = await openScreen(path);

    expect(await measureBackground(device)).toEqual(NO_ACTIVITY);
  });

  test('with a finger on a key', async () => {
    const device = await openScreen('board/animated');
    await createTouchDriver('board').touchKey(0);

    expect(await measureBackground(device)).toEqual(NO_ACTIVITY);
  });

  test('with a toast showing', async () => {
    const device = await openScreen('board/unknown');
    expect(screen.getByTestId('toast')).toBeOnTheScreen();

    expect(await measureBackground(device)).toEqual(NO_ACTIVITY);
  });

  test.each(['online', 'offline'])('from an %s leaderboard', async network => {
    const device = await openScreen('ranking');
    await pressElement('ranking-join-button');
    await device.setSwitches({ network });

    expect(await measureBackground(device)).toEqual(NO_ACTIVITY);
  });

  test('from a paused Session', async () => {
    const device = await openScreen('session');
    await pressElement('session-start-button');
    await pressElement('session-pause-button');

    expect(await measureBackground(device)).toEqual(NO_ACTIVITY);
  });

  test('once a Session has finished there', async () => {
    const device = await openScreen('session');
    await pressElement('session-length-option-5');
    await pressElement('session-start-button');
    await device.setSwitches({ appState: 'background' });

    await device.advanceClocks(5 * 60_000 + SETTLE_MS);

    expect(await device.measureActivity(OBSERVATION_MS)).toEqual(NO_ACTIVITY);
  });
});

test('a playing Session keeps only its audio running in the background', async () => {
  const device = await openScreen('session');
  await pressElement('session-start-button');

  expect(await measureBackground(device)).toEqual({
    ...NO_ACTIVITY,
    isAudioRunning: true,
    hasAudioFocus: true,
  });
});

test('a connection that returns in the background sends no request', async () => {
  const device = await openScreen('ranking');
  await pressElement('ranking-join-button');
  await device.setSwitches({ network: 'offline' });
  await pressElement('ranking-leave-button');
  await pressElement('ranking-leave-dialog-confirm');
  await device.setSwitches({ appState: 'background' });
  const { calls } = device.services.ranking;
  const initialCalls = [...calls];

  await device.setSwitches({ network: 'online' });

  expect(calls).toEqual(initialCalls);
});
