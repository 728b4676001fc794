// Tests that import this file need `@jest-environment ./testing/audioEnvironment.js`.
import { flushPromises } from '../../../testing/flushPromises';
import { BANK_IDS } from '../../domain/soundBank';
import { START_DELAY_SECONDS } from '../transport';
import { createAudioFixture } from './audioFixture';
import { createOfflineAudio } from './offlineAudio';

/** Low, to keep a 15-minute render small. One frame is 0.125 ms. */
const SAMPLE_RATE = 8000;
const CLICK_FRAME_COUNT = 8;
const ONSET_THRESHOLD = 0.001;
/** Not a divisor of the tick interval, so timer events arrive with varying delay. */
const DELIVERY_INTERVAL_SECONDS = 0.7;

/** Pauses the render at intervals to deliver the `onEnded` event of the scheduler's timer. */
function deliverTimerEvents(audio, renderSeconds) {
  const { context, offlineContext } = audio;
  let latestSource = null;
  context.createBufferSource = () =>
    (latestSource = offlineContext.createBufferSource());
  for (
    let seconds = DELIVERY_INTERVAL_SECONDS;
    seconds < renderSeconds;
    seconds += DELIVERY_INTERVAL_SECONDS
  ) {
    offlineContext.suspend(seconds).then(() => {
      context.currentTime = offlineContext.currentTime;
      // The timer's source is the last one that a tick creates.
      latestSource.onEnded?.();
      return offlineContext.resume();
    });
  }
}

/** Plays `events` through the scheduler with a click for every sample, and returns the played time of each rendered onset. */
export async function renderOnsets(events, durationSeconds) {
  const renderSeconds = Math.ceil(durationSeconds) + 1;
  const audio = createOfflineAudio(renderSeconds, SAMPLE_RATE);
  const click = audio.context.createBuffer(1, CLICK_FRAME_COUNT, SAMPLE_RATE);
  click.getChannelData(0).fill(0.5);
  audio.decodeAsset = async () => click;
  deliverTimerEvents(audio, renderSeconds);

  const { scheduler } = createAudioFixture(audio);
  scheduler.startPlayback({ events, bankIds: BANK_IDS, durationSeconds });
  await flushPromises();
  const [pcm] = await audio.render();

  const onsets = [];
  pcm.forEach((value, frameIndex) => {
    if (value > ONSET_THRESHOLD && pcm[frameIndex - 1] <= ONSET_THRESHOLD) {
      onsets.push(frameIndex / SAMPLE_RATE - START_DELAY_SECONDS);
    }
  });
  return onsets;
}
