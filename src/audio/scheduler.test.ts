import { flushPromises } from '../../testing/flushPromises';
import {
  BANK_ID,
  createAudioFixture,
  generatePresses,
} from './testing/audioFixture';
import { START_DELAY_SECONDS } from './transport';

const INTERVAL_SECONDS = 0.125;
const backgroundNotification = { title: 'Session', subtitle: 'Brown' };

async function startPlayback(options = {}, fixture = createAudioFixture()) {
  const playback = fixture.scheduler.startPlayback({
    events: generatePresses(INTERVAL_SECONDS),
    bankIds: [BANK_ID],
    ...options,
  });
  await flushPromises();
  return { ...fixture, playback };
}

function listStartTimes(audio) {
  return audio.listStartedSamples().map(({ startSeconds }) => startSeconds);
}

describe('timing', () => {
  it.each([0.2, 0.9])(
    'starts no source late and skips none with stalls of %d s',
    async stallSeconds => {
      const { audio, context } = await startPlayback({ durationSeconds: 60 });
      context.stallSeconds = stallSeconds;
      context.advanceSeconds(62);
      const lateSources = context.startedSources.filter(
        source => source.whenSeconds < source.calledAtSeconds,
      );
      expect(lateSources).toEqual([]);
      expect(audio.listStartedSamples()).toHaveLength(60 / INTERVAL_SECONDS);
    },
  );

  it('skips missed events after a long stall, with no burst', async () => {
    const { audio, context } = await startPlayback();
    context.stallSeconds = 5;
    context.advanceSeconds(6);
    const times = listStartTimes(audio);
    expect(Math.max(...times)).toBeGreaterThan(6);
    expect(new Set(times).size).toBe(times.length);
  });

  it('fades to silence over fadeOutSeconds', async () => {
    const { audio, context } = await startPlayback({
      durationSeconds: 30,
      fadeOutSeconds: 10,
    });
    context.advanceSeconds(31);
    const gains = audio.listStartedSamples().map(({ gain }) => gain);
    expect(gains[20 / INTERVAL_SECONDS]).toBe(1);
    expect(gains[25 / INTERVAL_SECONDS]).toBeCloseTo(0.5);
    expect(gains.at(-1)).toBeLessThan(0.02);
  });

  it('finishes at durationSeconds', async () => {
    const { playback, context } = await startPlayback({ durationSeconds: 3.2 });
    context.advanceSeconds(3.2);
    expect(playback.getStatus()).toBe('playing');
    context.advanceSeconds(0.2);
    expect(playback.getStatus()).toBe('finished');
    expect(playback.getPlayedSeconds()).toBe(3.2);
  });

  it('lists an event with gain 0 without playing it', async () => {
    const press = generatePresses(1).next().value;
    const { playback, audio } = await startPlayback({
      events: [{ ...press, gain: 0 }],
    });
    expect(playback.listEvents(0, 1)).toHaveLength(1);
    expect(audio.listStartedSamples()).toEqual([]);
  });
});

describe('controls', () => {
  it('is silent at once after stop', async () => {
    const { playback, context } = await startPlayback();
    context.advanceSeconds(2);
    playback.stop();
    const audibleSources = [...context.liveSources].filter(
      source => source.stoppedAtSeconds > context.currentTime,
    );
    expect(audibleSources).toEqual([]);
  });

  it('does not count paused time', async () => {
    const { playback, context } = await startPlayback();
    context.advanceSeconds(START_DELAY_SECONDS + 2);
    playback.pause();
    context.advanceSeconds(60);
    playback.resume();
    await flushPromises();
    context.advanceSeconds(START_DELAY_SECONDS + 1);
    expect(playback.getPlayedSeconds()).toBeCloseTo(3);
  });

  it('plays every event once across a pause', async () => {
    const { playback, context, audio } = await startPlayback({
      durationSeconds: 5,
    });
    context.advanceSeconds(2.03);
    playback.pause();
    playback.resume();
    await flushPromises();
    context.advanceSeconds(5);
    expect(audio.listStartedSamples()).toHaveLength(5 / INTERVAL_SECONDS);
  });

  it('plays nothing when stopped while starting', async () => {
    const { scheduler, audio } = createAudioFixture();
    const events = generatePresses(1);
    scheduler.startPlayback({ events, bankIds: [BANK_ID] }).stop();
    await flushPromises();
    expect(audio.listStartedSamples()).toEqual([]);
  });

  it('stops the previous playback when another starts', async () => {
    const first = await startPlayback();
    await startPlayback({}, first);
    expect(first.playback.getStatus()).toBe('stopped');
  });
});

describe('interruptions', () => {
  it.each(['beginCall', 'unplugHeadphones'])('pauses on %s', async action => {
    const { playback, audio } = await startPlayback();
    audio[action]();
    expect(playback.getStatus()).toBe('paused');
  });

  it('fails to resume during a call and resumes after it', async () => {
    const { playback, audio } = await startPlayback();
    audio.beginCall();
    playback.resume();
    await flushPromises();
    expect(playback.getStatus()).toBe('failed');
    audio.endCall();
    playback.resume();
    await flushPromises();
    expect(playback.getStatus()).toBe('playing');
  });

  it('holds audio focus only while playing', async () => {
    const { playback, audio } = await startPlayback();
    expect(audio.hasAudioFocus).toBe(true);
    playback.pause();
    expect(audio.hasAudioFocus).toBe(false);
  });
});

describe('in the background', () => {
  it('pauses without backgroundNotification', async () => {
    const { playback, lifecycle, context } = await startPlayback();
    lifecycle.setActive(false);
    await flushPromises();
    expect(playback.getStatus()).toBe('paused');
    expect(context.state).toBe('suspended');
  });

  it('plays to the end with backgroundNotification, then suspends', async () => {
    const { playback, lifecycle, context, audio } = await startPlayback({
      backgroundNotification,
      durationSeconds: 60,
    });
    lifecycle.setActive(false);
    await flushPromises();
    context.advanceSeconds(61);
    await flushPromises();
    expect(playback.getStatus()).toBe('finished');
    expect(audio.notification).toBeNull();
    expect(context.state).toBe('suspended');
  });

  it.each([
    [['pause'], 'paused', false],
    [['pause', 'play'], 'playing', true],
    [['stop'], 'stopped', undefined],
  ])('follows the remote commands %j', async (commands, status, isPlaying) => {
    const { playback, lifecycle, audio } = await startPlayback({
      backgroundNotification,
    });
    lifecycle.setActive(false);
    commands.forEach(command => audio.sendRemoteCommand(command));
    await flushPromises();
    expect(playback.getStatus()).toBe(status);
    expect(audio.notification?.isPlaying).toBe(isPlaying);
  });
});

it('leaves no live source after 100 starts and stops', async () => {
  const fixture = createAudioFixture();
  const liveCounts = [];
  for (let runIndex = 0; runIndex < 100; runIndex += 1) {
    const { playback, context } = await startPlayback({}, fixture);
    context.advanceSeconds(0.7);
    liveCounts.push(context.liveSources.size);
    playback.stop();
  }
  fixture.context.advanceSeconds(2);
  expect(Math.max(...liveCounts)).toBeLessThan(40);
  expect(fixture.context.liveSources.size).toBe(0);
});
