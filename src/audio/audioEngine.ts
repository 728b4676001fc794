import type { RandomSource } from '../domain/random';
import type { BankId, KeyDirection } from '../domain/soundBank';
import type { AudioService } from '../services/audio';
import type { Clock } from '../services/clock';
import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { Lifecycle } from '../services/lifecycle';
import { createBankCache, type DecodedBank } from './bankCache';
import { createContextController, type RetainScope } from './contextController';
import { createMixer, type Mixer, type Voice } from './mixer';
import { createSamplePicker } from './samplePicker';

export interface SampleOptions {
  /** -1 (left) to 1 (right). The default is 0. */
  pan?: number;
  /** Linear amplitude factor. The default is 1. */
  gain?: number;
  /** Plays a release even when the `releaseSound` setting is off. */
  isReleaseForced?: boolean;
}

export interface AudioSettings {
  /** 0 to 100. */
  volume: number;
  releaseSound: boolean;
}

export interface AudioEngine {
  /** Starts a sample synchronously. If audio is not ready, one sample is deferred and the rest are dropped. */
  playSample(
    bankId: BankId,
    direction: KeyDirection,
    options?: SampleOptions,
  ): void;
  /** Plays a press and then a release, decoding first if needed. It cancels any earlier preview. */
  previewBank(bankId: BankId, options?: SampleOptions): Promise<void>;
  /** Starts a sample at an audio clock time. Returns null if audio is not ready or the sample is muted. */
  scheduleSample(
    bankId: BankId,
    direction: KeyDirection,
    whenSeconds: number,
    options?: SampleOptions,
  ): Voice | null;
  /** Decodes the banks and resumes the context. Resolves to whether both succeeded. */
  prepareBanks(bankIds: readonly BankId[]): Promise<boolean>;
  /** Resolves to a bank's PCM, for drawing waveforms. Rejects if decoding fails. */
  loadBank(bankId: BankId): Promise<DecodedBank>;
  /** Keeps the context running until the returned function is called. */
  retainContext(scope: RetainScope): () => void;
  subscribeToDecodeErrors(listener: (error: unknown) => void): Unsubscribe;
  /** Suspends the idle context in the background, and resumes a retained one in the foreground. */
  followLifecycle(): Unsubscribe;
}

interface AudioEngineDependencies {
  audio: AudioService;
  clock: Clock;
  lifecycle: Lifecycle;
  random: RandomSource;
  getSettings(): AudioSettings;
}

/** A deferred sample older than this no longer sounds like the answer to its tap. */
const MAX_DEFERRAL_MS = 400;
const PREVIEW_HOLD_SECONDS = 0.14;

export function createAudioEngine({
  audio,
  clock,
  lifecycle,
  random,
  getSettings,
}: AudioEngineDependencies): AudioEngine {
  const { context } = audio;
  const bankCache = createBankCache(audio);
  const controller = createContextController(context, lifecycle);
  const pickSample = createSamplePicker(random);
  const decodeErrors = createEmitter<unknown>();

  let mixer: Mixer | null = null;
  let latestDeferralId = 0;
  let latestPreviewId = 0;
  let previewVoices: (Voice | null)[] = [];

  function getPlayableBank(bankId: BankId): DecodedBank | undefined {
    return context.state === 'running' ? bankCache.getBank(bankId) : undefined;
  }

  function getMixer(): Mixer {
    mixer ??= createMixer(context);
    return mixer;
  }

  function scheduleSample(
    bankId: BankId,
    direction: KeyDirection,
    whenSeconds: number,
    { pan = 0, gain = 1, isReleaseForced }: SampleOptions = {},
  ): Voice | null {
    const bank = getPlayableBank(bankId);
    const { volume, releaseSound } = getSettings();
    const isEnabled = direction === 'press' || releaseSound || isReleaseForced;
    if (!bank || gain === 0 || !isEnabled) {
      return null;
    }
    const { buffer, playbackRate } = pickSample(bank[direction]);
    const output = getMixer();
    output.setVolume(volume);
    return output.startVoice({ buffer, playbackRate, pan, gain, whenSeconds });
  }

  async function prepareBanks(bankIds: readonly BankId[]): Promise<boolean> {
    try {
      await Promise.all([
        controller.resume(),
        ...bankIds.map(bankCache.loadBank),
      ]);
    } catch (error) {
      decodeErrors.emit(error);
      return false;
    }
    if (context.state !== 'running') {
      return false;
    }
    // Builds the graph now, so that the first press does not pay for it.
    getMixer();
    return true;
  }

  async function deferPress(
    bankId: BankId,
    options?: SampleOptions,
  ): Promise<void> {
    const deferralId = ++latestDeferralId;
    const deadlineMs = clock.getMonotonicMs() + MAX_DEFERRAL_MS;
    await prepareBanks([bankId]);
    if (
      deferralId === latestDeferralId &&
      clock.getMonotonicMs() <= deadlineMs
    ) {
      scheduleSample(bankId, 'press', 0, options);
    }
  }

  function playSample(
    bankId: BankId,
    direction: KeyDirection,
    options?: SampleOptions,
  ): void {
    if (getPlayableBank(bankId)) {
      scheduleSample(bankId, direction, 0, options);
    } else if (direction === 'press') {
      deferPress(bankId, options);
    } else {
      controller.resume();
    }
  }

  async function previewBank(
    bankId: BankId,
    options?: SampleOptions,
  ): Promise<void> {
    const previewId = ++latestPreviewId;
    previewVoices.forEach(voice => voice?.stop());
    previewVoices = [];
    await prepareBanks([bankId]);
    if (previewId === latestPreviewId) {
      const releaseSeconds = context.currentTime + PREVIEW_HOLD_SECONDS;
      previewVoices = [
        scheduleSample(bankId, 'press', 0, options),
        scheduleSample(bankId, 'release', releaseSeconds, options),
      ];
    }
  }

  return {
    playSample,
    previewBank,
    scheduleSample,
    prepareBanks,
    loadBank: bankCache.loadBank,
    retainContext: controller.retain,
    subscribeToDecodeErrors: decodeErrors.subscribe,
    followLifecycle: controller.followLifecycle,
  };
}
