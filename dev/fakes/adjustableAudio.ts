import type { AudioService } from '../../src/services/audio';
import type { AudioGraphContext } from '../../src/services/audioContext';
import type { AdjustableClock } from './clock';

/** Real audio whose clock jumps with `clock.advanceTime`, so that a test can skip through a playback. */
export function createAdjustableAudio(
  audio: AudioService,
  clock: AdjustableClock,
): AudioService {
  const base = audio.context;
  const getOffsetSeconds = (): number => clock.getAdvancedMs() / 1000;

  const context: AudioGraphContext = {
    get state() {
      return base.state;
    },
    get currentTime() {
      return base.currentTime + getOffsetSeconds();
    },
    sampleRate: base.sampleRate,
    destination: base.destination,
    resume: () => base.resume(),
    suspend: () => base.suspend(),
    createBuffer: (...bufferShape) => base.createBuffer(...bufferShape),
    createGain: () => base.createGain(),
    createStereoPanner: () => base.createStereoPanner(),
    createWaveShaper: () => base.createWaveShaper(),
    createBufferSource: () => {
      const source = base.createBufferSource();
      const startSource = source.start.bind(source);
      source.start = (whenSeconds = 0) =>
        startSource(Math.max(whenSeconds - getOffsetSeconds(), 0));
      return source;
    },
  };
  return { ...audio, context };
}
