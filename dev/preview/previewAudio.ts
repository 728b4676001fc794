import { Asset } from 'expo-asset';
import { createAudioService } from '../../src/native/audio';
import type { AudioService } from '../../src/services/audio';
import { createAdjustableAudio } from '../fakes/adjustableAudio';
import type { AdjustableClock } from '../fakes/clock';

/** The real adapter on the library's web build, which decodes from a URL. */
export function createPreviewAudio(clock: AdjustableClock): AudioService {
  const audio = createAudioService({
    resolveAsset: assetModule => Asset.fromModule(assetModule).uri,
    subscribeToAudioBecomingNoisy: () => () => {},
  });
  return createAdjustableAudio(audio, clock);
}
