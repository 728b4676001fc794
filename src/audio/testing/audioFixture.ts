import { createFakeAudio } from '../../../dev/fakes/audio';
import { createSeededRandom } from '../../domain/random';
import { createEmitter } from '../../services/emitter';
import { createAudioEngine } from '../audioEngine';
import { createScheduler } from '../scheduler';

export const BANK_ID = 'brown_tactile';

/** Builds an engine and a scheduler on `audio`, with a manual clock, lifecycle and settings. */
export function createAudioFixture(audio = createFakeAudio()) {
  const settings = { volume: 100, releaseSound: true };
  const clock = {
    monotonicMs: 0,
    getMonotonicMs: () => clock.monotonicMs,
    getDate: () => new Date(0),
  };
  const lifecycleChanges = createEmitter<boolean>();
  let isAppActive = true;
  const lifecycle = {
    isActive: () => isAppActive,
    subscribe: lifecycleChanges.subscribe,
    setActive: isActive => {
      isAppActive = isActive;
      lifecycleChanges.emit(isActive);
    },
  };
  const engine = createAudioEngine({
    audio,
    clock,
    lifecycle,
    random: createSeededRandom(1),
    getSettings: () => settings,
  });
  engine.followLifecycle();
  const scheduler = createScheduler({ audio, engine, lifecycle });
  const { context } = audio;
  return { audio, context, clock, lifecycle, settings, engine, scheduler };
}

/** Yields presses at `intervalSeconds`, without end. */
export function* generatePresses(intervalSeconds) {
  for (let eventIndex = 0; ; eventIndex += 1) {
    yield {
      timeSeconds: eventIndex * intervalSeconds,
      keyIndex: eventIndex % 4,
      bankId: BANK_ID,
      direction: 'press',
      gain: 1,
      pan: 0,
    };
  }
}
