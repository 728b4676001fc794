import { soundStrings } from '../localization/sound';
import { combineSubscriptions, type Unsubscribe } from '../services/emitter';
import type { Runtime } from './createRuntime';

export function startAudioLifecycle({
  audioEngine,
  dataDeletion,
  scheduler,
  toasts,
}: Runtime): Unsubscribe {
  return combineSubscriptions(
    scheduler.stopPlayback,
    audioEngine.followLifecycle(),
    // A session saves its minutes as it stops, so it must stop before the records are removed.
    dataDeletion.subscribe(phase => {
      if (phase === 'before') {
        scheduler.stopPlayback();
      }
    }),
    audioEngine.subscribeToDecodeErrors(() =>
      toasts.showToast(soundStrings.decodeFailed, 'error'),
    ),
  );
}
