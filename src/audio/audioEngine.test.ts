import { flushPromises } from '../../testing/flushPromises';
import { getSoundBank } from '../data/soundBanks';
import { BANK_ID, createAudioFixture } from './testing/audioFixture';

async function createReadyFixture() {
  const fixture = createAudioFixture();
  await fixture.engine.prepareBanks([BANK_ID]);
  return fixture;
}

function playPresses(engine, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    engine.playSample(BANK_ID, 'press');
  }
}

function listDirections(audio) {
  return audio.listStartedSamples().map(({ direction }) => direction);
}

describe('playSample', () => {
  it('starts a source synchronously, with the given pan and gain', async () => {
    const { engine, audio } = await createReadyFixture();
    engine.playSample(BANK_ID, 'release', { pan: -0.3, gain: 0.5 });
    expect(audio.listStartedSamples()).toMatchObject([
      { bankId: BANK_ID, direction: 'release', pan: -0.3, gain: 0.5 },
    ]);
  });

  it('never repeats a press sample, also with releases in between', async () => {
    const { engine, audio } = await createReadyFixture();
    for (let tapIndex = 0; tapIndex < 200; tapIndex += 1) {
      engine.playSample(BANK_ID, 'press');
      engine.playSample(BANK_ID, 'release');
    }
    const indexes = audio
      .listStartedSamples()
      .filter(({ direction }) => direction === 'press')
      .map(({ sampleIndex }) => sampleIndex);
    const repeats = indexes.filter((value, at) => value === indexes[at - 1]);
    expect(repeats).toEqual([]);
    expect(new Set(indexes).size).toBe(
      getSoundBank(BANK_ID).pressSamples.length,
    );
  });

  it('shifts the pitch by up to 4% in both directions', async () => {
    const { engine, audio } = await createReadyFixture();
    playPresses(engine, 500);
    const rates = audio.listStartedSamples().map(sample => sample.playbackRate);
    expect(Math.min(...rates)).toBeGreaterThanOrEqual(0.96);
    expect(Math.min(...rates)).toBeLessThan(0.965);
    expect(Math.max(...rates)).toBeLessThanOrEqual(1.04);
    expect(Math.max(...rates)).toBeGreaterThan(1.035);
  });

  it('creates one node per press once its pan has been used', async () => {
    const { engine, context } = await createReadyFixture();
    playPresses(engine, 1);
    const initialNodeCount = context.createdNodeCount;
    playPresses(engine, 10);
    expect(context.createdNodeCount - initialNodeCount).toBe(10);
  });

  it('skips releases when releaseSound is off', async () => {
    const { engine, audio, settings } = await createReadyFixture();
    settings.releaseSound = false;
    engine.playSample(BANK_ID, 'press');
    engine.playSample(BANK_ID, 'release');
    expect(listDirections(audio)).toEqual(['press']);
  });
});

describe('playSample before audio is ready', () => {
  it('plays one press of many, with no burst', async () => {
    const { engine, audio } = createAudioFixture();
    playPresses(engine, 600);
    engine.playSample(BANK_ID, 'release');
    await flushPromises();
    expect(listDirections(audio)).toEqual(['press']);
  });

  it('drops a press that became stale while waiting', async () => {
    const { engine, audio, clock } = createAudioFixture();
    playPresses(engine, 1);
    clock.monotonicMs += 1000;
    await flushPromises();
    expect(audio.listStartedSamples()).toEqual([]);
  });

  it('creates no node during a call', async () => {
    const { engine, audio, context } = await createReadyFixture();
    const initialNodeCount = context.createdNodeCount;
    audio.beginCall();
    playPresses(engine, 600);
    await flushPromises();
    expect(context.createdNodeCount).toBe(initialNodeCount);
  });

  it('plays only the first press after a call', async () => {
    const { engine, audio } = await createReadyFixture();
    audio.beginCall();
    playPresses(engine, 5);
    await flushPromises();
    audio.endCall();
    playPresses(engine, 1);
    await flushPromises();
    expect(listDirections(audio)).toEqual(['press']);
  });
});

describe('decoding', () => {
  it('decodes a bank once', async () => {
    const { engine, audio } = createAudioFixture();
    await Promise.all([engine.loadBank(BANK_ID), engine.loadBank(BANK_ID)]);
    await engine.prepareBanks([BANK_ID]);
    const { pressSamples, releaseSamples } = getSoundBank(BANK_ID);
    expect(audio.decodedAssetCount).toBe(
      pressSamples.length + releaseSamples.length,
    );
  });

  it('reports a failure to subscribers', async () => {
    const { engine, audio } = createAudioFixture();
    const listener = jest.fn();
    engine.subscribeToDecodeErrors(listener);
    audio.isDecodingFailing = true;
    expect(await engine.prepareBanks([BANK_ID])).toBe(false);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('retries a failed bank on the next press', async () => {
    const { engine, audio } = createAudioFixture();
    audio.isDecodingFailing = true;
    await engine.prepareBanks([BANK_ID]);
    audio.isDecodingFailing = false;
    playPresses(engine, 1);
    await flushPromises();
    expect(listDirections(audio)).toEqual(['press']);
  });
});

describe('previewBank', () => {
  it('decodes the bank, then plays a press and a later release', async () => {
    const { engine, audio } = createAudioFixture();
    await engine.previewBank(BANK_ID);
    const [press, release] = audio.listStartedSamples();
    expect(listDirections(audio)).toEqual(['press', 'release']);
    expect(release.startSeconds).toBeGreaterThan(press.startSeconds + 0.1);
  });

  it('plays only the latest of concurrent requests', async () => {
    const { engine, audio } = await createReadyFixture();
    await Promise.all([
      engine.previewBank('blue_click'),
      engine.previewBank(BANK_ID),
    ]);
    expect(audio.listStartedSamples()).toMatchObject([
      { bankId: BANK_ID },
      { bankId: BANK_ID },
    ]);
  });

  it('cancels the pending release of the previous preview', async () => {
    const { engine, audio } = createAudioFixture();
    await engine.previewBank('blue_click');
    await engine.previewBank(BANK_ID);
    expect(listDirections(audio)).toEqual(['press', 'press', 'release']);
  });
});

describe('the context', () => {
  async function createRetainedFixture(scope) {
    const fixture = createAudioFixture();
    const release = fixture.engine.retainContext(scope);
    await flushPromises();
    fixture.lifecycle.setActive(false);
    return { ...fixture, release };
  }

  it('suspends when idle in the background', async () => {
    const { context } = await createRetainedFixture('foreground');
    await flushPromises();
    expect(context.state).toBe('suspended');
  });

  it('resumes when a sound screen returns to the foreground', async () => {
    const { context, lifecycle } = await createRetainedFixture('foreground');
    await flushPromises();
    lifecycle.setActive(true);
    await flushPromises();
    expect(context.state).toBe('running');
  });

  it('runs when the app returns before suspension has completed', async () => {
    const { context, lifecycle } = await createRetainedFixture('foreground');
    lifecycle.setActive(true);
    await flushPromises();
    expect(context.state).toBe('running');
  });

  it('runs in the background until an "always" retainer is released', async () => {
    const { context, release } = await createRetainedFixture('always');
    await flushPromises();
    expect(context.state).toBe('running');
    release();
    await flushPromises();
    expect(context.state).toBe('suspended');
  });

  it('takes no audio focus for key presses', async () => {
    const { engine, audio } = await createReadyFixture();
    engine.retainContext('foreground');
    playPresses(engine, 1);
    expect(audio.hasAudioFocus).toBe(false);
  });
});
