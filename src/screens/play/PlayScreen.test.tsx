import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { advanceTime } from '../../../testing/fakeTime';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderApp } from '../../../testing/renderApp';
import { readStoredData } from '../../../testing/storedData';
import { createTestServices, TODAY } from '../../../testing/testServices';
import { GROOVES } from '../../data/grooves';
import { DRUM_SOUNDS, DRUM_VOICES } from '../../domain/drumKit';

/** Advances the audio clock, then draws a frame. */
async function advanceAudio({ context }, seconds) {
  await act(() => context.advanceSeconds(seconds));
  await advanceTime(20);
}

async function openPlay() {
  const { services, switches } = createTestServices();
  await renderApp(services, 'play');
  await advanceTime(50);
  return { ...services, switches };
}

async function pressElement(testId) {
  await fireEvent.press(screen.getByTestId(testId));
  await advanceTime(20);
}

async function selectGroove(name) {
  await fireEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
  await advanceTime(20);
}

async function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url: `thocket://${path}` }));
  await advanceTime(1000);
}

function getShownGroove() {
  const { children } = screen.getByTestId('play-groove-name').props;
  return GROOVES.find(groove => groove.name === children);
}

function listScheduledSamples(audio) {
  return audio
    .listStartedSamples()
    .filter(sample => sample.startSeconds > audio.context.currentTime);
}

function expectPlaying(audio) {
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(listScheduledSamples(audio)).not.toEqual([]);
}

function expectPaused(audio) {
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(listScheduledSamples(audio)).toEqual([]);
}

function readStoredTaps(storage) {
  return readStoredData(storage).dailyTaps;
}

test('Play opens with auto mix selected and playing', async () => {
  const { audio } = await openPlay();

  expect(screen.getByRole('radio', { name: /^Auto mix/ })).toBeChecked();
  expectPlaying(audio);
});

test('auto mix shows the next groove and its tempo after 32 bars', async () => {
  const { audio } = await openPlay();
  const firstGroove = getShownGroove();
  const barSeconds = 240 / firstGroove.bpm;

  await advanceAudio(audio, 31.5 * barSeconds);
  expect(getShownGroove()).toBe(firstGroove);
  expect(screen.getByText('Bar 32 of 32')).toBeOnTheScreen();
  await advanceAudio(audio, 0.75 * barSeconds);

  expect(getShownGroove()).not.toBe(firstGroove);
  expect(screen.getByTestId('play-tempo-text')).toHaveTextContent(
    `${getShownGroove().bpm} BPM`,
  );
});

test('Next changes the groove and stays on auto mix', async () => {
  const { audio } = await openPlay();
  const firstGroove = getShownGroove();

  await pressElement('play-next-button');

  expect(getShownGroove()).not.toBe(firstGroove);
  expect(screen.getByTestId('play-auto-mix-row')).toBeChecked();
  expectPlaying(audio);
});

test('selecting a groove replaces the scheduled sounds with its pattern', async () => {
  const { audio } = await openPlay();

  await selectGroove('Four on the Floor');

  const kickTimes = listScheduledSamples(audio)
    .filter(sample => sample.bankId === DRUM_SOUNDS.kick.bankId)
    .map(sample => sample.startSeconds);
  const expectedTimes = [0, 1, 2, 3].map(beatIndex =>
    expect.closeTo(0.1 + (beatIndex * 60) / 124, 6),
  );
  expect(kickTimes).toEqual(expectedTimes);
  expect(screen.getByTestId('play-auto-mix-row')).not.toBeChecked();
});

test('a genre chip lists only that genre', async () => {
  await openPlay();

  await pressElement('play-genre-chip-brazil');

  expect(screen.getAllByTestId('play-groove-row')).toHaveLength(6);
  expect(screen.getByRole('radio', { name: /^Samba/ })).toBeOnTheScreen();
});

test('Pause silences the groove, and Play continues in the same bar', async () => {
  const { audio } = await openPlay();
  await advanceAudio(audio, (2.5 * 240) / getShownGroove().bpm);

  await pressElement('play-toggle-button');
  expectPaused(audio);
  await advanceAudio(audio, 30);
  await pressElement('play-toggle-button');

  expectPlaying(audio);
  expect(screen.getByText('Bar 3 of 32')).toBeOnTheScreen();
});

test.each([
  ['backgrounding', app => app.switches.setState({ appState: 'background' })],
  ['a call', app => app.audio.beginCall()],
  ['unplugging headphones', app => app.audio.unplugHeadphones()],
])('%s pauses', async (_, interrupt) => {
  const app = await openPlay();

  await act(() => interrupt(app));

  expectPaused(app.audio);
});

test('Play during a call explains itself, and works once the call ends', async () => {
  const { audio } = await openPlay();
  await act(() => audio.beginCall());

  await pressElement('play-toggle-button');
  expect(screen.getByTestId('play-error-notice')).toBeOnTheScreen();
  audio.endCall();
  await pressElement('play-toggle-button');

  expect(screen.queryByTestId('play-error-notice')).toBeNull();
  expectPlaying(audio);
});

test('leaving the screen stops the groove', async () => {
  const { audio } = await openPlay();

  await pressElement('header-back-button');

  expect(listScheduledSamples(audio)).toEqual([]);
  expect(audio.hasAudioFocus).toBe(false);
});

test('a link to another screen stops the groove', async () => {
  const { audio } = await openPlay();

  await openLink('records');

  expect(listScheduledSamples(audio)).toEqual([]);
});

test('a tapped key plays its own voice', async () => {
  const { audio } = await openPlay();
  const keyboard = await createKeyboardDriver('play');

  await keyboard.touchKey(DRUM_VOICES.indexOf('bell'));

  expect(audio.listStartedSamples().at(-1)).toMatchObject({
    bankId: DRUM_SOUNDS.bell.bankId,
    startSeconds: 0,
  });
});

test('finger presses count as taps, and automatic presses do not', async () => {
  const { audio, storage } = await openPlay();
  const keyboard = await createKeyboardDriver('play');

  await advanceAudio(audio, 0.4);
  await keyboard.tapKey(0);
  await keyboard.tapKey(7);
  await advanceTime(1000);

  expect(readStoredTaps(storage)).toEqual([{ date: TODAY, taps: 2 }]);
});

describe('focus mode', () => {
  async function openFocusMode() {
    const app = await openPlay();
    await pressElement('play-focus-button');
    return app;
  }

  test('hides every control but its exit, and keeps playing', async () => {
    const { audio } = await openFocusMode();

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Exit focus' }),
    ]);
    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(listScheduledSamples(audio)).not.toEqual([]);
  });

  test('keeps the screen awake until it is left', async () => {
    const { keepAwake } = await openFocusMode();
    expect(keepAwake.isEnabled).toBe(true);

    await pressElement('play-exit-focus-button');

    expect(keepAwake.isEnabled).toBe(false);
  });

  test('ends on the system’s Back, which stays on the screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFocusMode();
    const [, pressBack] = addListener.mock.lastCall;

    await act(() => pressBack());

    expect(screen.getByTestId('play-focus-button')).toBeOnTheScreen();
  });

  test('does not block a link that closes the screen', async () => {
    const { keepAwake } = await openFocusMode();

    await openLink('');

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
    expect(keepAwake.isEnabled).toBe(false);
  });

  test('lets the screen sleep in the background', async () => {
    const { keepAwake, switches } = await openFocusMode();

    await act(() => switches.setState({ appState: 'background' }));

    expect(keepAwake.isEnabled).toBe(false);
  });

  test('offers Play after an interruption', async () => {
    const { audio } = await openFocusMode();
    await act(() => audio.unplugHeadphones());

    await pressElement('play-resume-button');

    expect(listScheduledSamples(audio)).not.toEqual([]);
  });
});
