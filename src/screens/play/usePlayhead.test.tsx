import { act } from '@testing-library/react-native';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { createAudioFixture } from '../../audio/testing/audioFixture';
import { START_DELAY_SECONDS } from '../../audio/transport';
import { DRUM_BANK_IDS, DRUM_VOICES } from '../../domain/drumKit';
import { parseGroove } from '../../domain/groove';
import { generatePlaylistEvents } from '../../domain/groovePlaylist';
import { usePlayhead } from './usePlayhead';

/** A beat lasts 0.5 s. Only the first beat has a hit. */
const GROOVE = parseGroove({
  name: 'Sparse',
  bpm: 120,
  tracks: ['kick X... .... .... ....'],
});
const FRAME_SECONDS = 0.02;

/** Plays GROOVE frame by frame until `playedSeconds`. */
async function playGroove(playedSeconds) {
  const { context, scheduler } = createAudioFixture();
  const playlist = [GROOVE];
  const playback = scheduler.startPlayback({
    events: generatePlaylistEvents(playlist),
    bankIds: DRUM_BANK_IDS,
  });
  const keyboard = {
    pressKey: jest.fn(),
    releaseKey: jest.fn(),
    releaseAllKeys: jest.fn(),
    fireBurst: jest.fn(),
  };
  const renders = [];
  function Probe() {
    renders.push(usePlayhead({ playback, playlist }, { current: keyboard }));
    return null;
  }
  await renderComponent(<Probe />, createTestServices().services);

  while (context.currentTime < START_DELAY_SECONDS + playedSeconds) {
    await act(() => {
      context.advanceSeconds(FRAME_SECONDS);
      return jest.advanceTimersByTimeAsync(FRAME_SECONDS * 1000);
    });
  }
  return { keyboard, renders };
}

test('nothing bursts before the first step sounds', async () => {
  const { keyboard } = await playGroove(-START_DELAY_SECONDS / 2);

  expect(keyboard.fireBurst).not.toHaveBeenCalled();
});

test('every beat bursts once, with or without a hit', async () => {
  const { keyboard } = await playGroove(2.25);

  expect(keyboard.fireBurst).toHaveBeenCalledTimes(5);
});

test('a hit presses and releases its key without a burst of its own', async () => {
  const { keyboard } = await playGroove(0.25);

  const keyIndex = DRUM_VOICES.indexOf('kick');
  expect(keyboard.pressKey.mock.calls).toEqual([
    [keyIndex, { hasBurst: false }],
  ]);
  expect(keyboard.releaseKey.mock.calls).toEqual([[keyIndex]]);
});

test('the step advances without a render', async () => {
  const { renders } = await playGroove(1.3);

  expect(renders.at(-1).stepIndex.get()).toBe(10);
  expect(renders.length).toBeLessThan(5);
});
