import { soundStrings } from '../localization/sound';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

export function startAudioLifecycle({
  audioEngine,
  scheduler,
  toasts,
}: Runtime): Unsubscribe {
  return combineSubscriptions(
    scheduler.stopPlayback,
    audioEngine.followLifecycle(),
    audioEngine.subscribeToDecodeErrors(() =>
      toasts.showToast(soundStrings.decodeFailed, 'error'),
    ),
  );
}
