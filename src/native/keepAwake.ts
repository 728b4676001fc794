import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../services/keepAwake';

/** Development builds hold the library's default tag themselves. */
const LOCK_TAG = 'thocket';

export const deviceKeepAwake: KeepAwake = {
  setEnabled: isEnabled => {
    const setLock = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Android rejects once the activity is destroyed, when there is no window to keep on.
    setLock(LOCK_TAG).catch(() => {});
  },
};
