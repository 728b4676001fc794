/** @jest-environment ./testing/audioEnvironment.js */
import { flushPromises } from '../../testing/flushPromises';
import { GROOVES } from '../data/grooves';
import { DRUM_BANK_IDS } from '../domain/drumKit';
import {
  createAutoMix,
  generatePlaylistEvents,
} from '../domain/groovePlaylist';
import { createSeededRandom } from '../domain/random';
import { createAudioFixture } from './testing/audioFixture';
import { renderOnsets } from './testing/offlinePlayback';
import { START_DELAY_SECONDS } from './transport';

function getBarSeconds({ bpm }) {
  return 240 / bpm;
}

/** Returns the time of every step with a hit, from the tempos alone. */
function listGridTimes(grooves, barCount) {
  let nextStartSeconds = 0;
  return grooves.flatMap(groove => {
    const startSeconds = nextStartSeconds;
    nextStartSeconds += barCount * getBarSeconds(groove);
    return [...Array(barCount * 16).keys()]
      .filter(stepCount => groove.steps[stepCount % 16].length > 0)
      .map(stepCount => startSeconds + (stepCount * 15) / groove.bpm);
  });
}

function* generateFirstBars(grooves) {
  let startSeconds = 0;
  for (const groove of grooves) {
    const lastReleaseSeconds = (15.75 / 16) * getBarSeconds(groove);
    for (const event of generatePlaylistEvents([groove])) {
      if (event.timeSeconds > lastReleaseSeconds) {
        break;
      }
      yield { ...event, timeSeconds: startSeconds + event.timeSeconds };
    }
    startSeconds += getBarSeconds(groove);
  }
}

function measureMaxError(times, expectedTimes) {
  return Math.max(
    ...expectedTimes.map((expected, index) =>
      Math.abs(times[index] - expected),
    ),
  );
}

test('a bar of every groove renders within 1 ms of its grid', async () => {
  const expectedTimes = listGridTimes(GROOVES, 1);

  const onsets = await renderOnsets(
    generateFirstBars(GROOVES),
    expectedTimes.at(-1) + 1,
  );

  expect(onsets).toHaveLength(expectedTimes.length);
  expect(measureMaxError(onsets, expectedTimes)).toBeLessThan(0.001);
}, 60_000);

test('auto mix does not drift in 15 minutes with 200 ms stalls', async () => {
  const playlist = createAutoMix(createSeededRandom(1), GROOVES);
  const expectedTimes = listGridTimes(playlist, 32)
    .filter(timeSeconds => timeSeconds < 900)
    .map(timeSeconds => timeSeconds + START_DELAY_SECONDS);
  const { audio, context, scheduler } = createAudioFixture();
  context.stallSeconds = 0.2;

  scheduler.startPlayback({
    events: generatePlaylistEvents(playlist),
    bankIds: DRUM_BANK_IDS,
  });
  await flushPromises();
  context.advanceSeconds(900);

  const startTimes = audio
    .listStartedSamples()
    .map(sample => sample.startSeconds);
  expect(measureMaxError([...new Set(startTimes)], expectedTimes)).toBeLessThan(
    1e-6,
  );
}, 60_000);
