import { getSoundBank } from '../../src/data/soundBanks';
import {
  BANK_IDS,
  type BankId,
  type KeyDirection,
} from '../../src/domain/soundBank';
import type {
  AudioService,
  PlaybackNotification,
  RemoteCommand,
} from '../../src/services/audio';
import type { SampleBuffer } from '../../src/services/audioContext';
import { createEmitter } from '../../src/services/emitter';
import { createFakeBuffer, FakeAudioContext } from './audioContext';

interface SampleIdentity {
  bankId: BankId;
  direction: KeyDirection;
  sampleIndex: number;
}

export interface StartedSample extends SampleIdentity {
  playbackRate: number;
  pan: number;
  gain: number;
  /** The audio clock time at which it sounds. */
  startSeconds: number;
}

export interface FakeAudio extends AudioService {
  readonly context: FakeAudioContext;
  isDecodingFailing: boolean;
  decodedAssetCount: number;
  hasAudioFocus: boolean;
  notification: PlaybackNotification | null;
  /** Lists the samples that sounded or are scheduled, without those cancelled before their start. */
  listStartedSamples(): StartedSample[];
  /** Suspends the context and refuses to resume it until `endCall`, as iOS does. */
  beginCall(): void;
  endCall(): void;
  unplugHeadphones(): void;
  sendRemoteCommand(command: RemoteCommand): void;
}

const SAMPLE_RATE = 8000;
/** A 100 ms decaying tone. */
const SAMPLE_PCM = Float32Array.from(
  { length: SAMPLE_RATE / 10 },
  (_, frameIndex) => 0.8 * Math.cos(frameIndex) * Math.exp(-frameIndex / 120),
);

function identifyAsset(assetModule: number): SampleIdentity {
  for (const bankId of BANK_IDS) {
    for (const direction of ['press', 'release'] as const) {
      const assets = getSoundBank(bankId)[`${direction}Samples`];
      if (assets.includes(assetModule)) {
        return { bankId, direction, sampleIndex: assets.indexOf(assetModule) };
      }
    }
  }
  throw new Error('decodeAsset: assetModule belongs to no sound bank');
}

export function createFakeAudio(): FakeAudio {
  const context = new FakeAudioContext();
  const identities = new Map<SampleBuffer | null, SampleIdentity>();
  const interruptions = createEmitter();
  const remoteCommands = createEmitter<RemoteCommand>();

  const audio: FakeAudio = {
    context,
    isDecodingFailing: false,
    decodedAssetCount: 0,
    hasAudioFocus: false,
    notification: null,

    decodeAsset: async assetModule => {
      if (audio.isDecodingFailing) {
        throw new Error('Failed to decode audio data.');
      }
      const buffer = createFakeBuffer(SAMPLE_PCM, SAMPLE_RATE);
      identities.set(buffer, identifyAsset(assetModule));
      audio.decodedAssetCount += 1;
      return buffer;
    },
    subscribeToInterruptions: listener => {
      const unsubscribe = interruptions.subscribe(listener);
      audio.hasAudioFocus = true;
      return () => {
        unsubscribe();
        audio.hasAudioFocus = false;
      };
    },
    showPlaybackNotification: notification => {
      audio.notification = notification;
    },
    hidePlaybackNotification: () => {
      audio.notification = null;
    },
    subscribeToRemoteCommands: remoteCommands.subscribe,

    listStartedSamples: () =>
      context.startedSources.flatMap(source => {
        const identity = identities.get(source.buffer);
        const { pan, gain, startSeconds, stoppedAtSeconds } = source;
        if (!identity || stoppedAtSeconds < startSeconds) {
          return [];
        }
        const playbackRate = source.playbackRate.value;
        return [{ ...identity, playbackRate, pan, gain, startSeconds }];
      }),
    beginCall: () => {
      context.state = 'suspended';
      context.isResumeRefused = true;
      interruptions.emit();
    },
    endCall: () => {
      context.isResumeRefused = false;
    },
    unplugHeadphones: interruptions.emit,
    sendRemoteCommand: remoteCommands.emit,
  };
  return audio;
}
