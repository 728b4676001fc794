import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics';

/** Android only. The duration carries the strength on motors without amplitude control. */
const MIN_DURATION_MS = 8;
const MAX_DURATION_MS = 20;
/** iOS only. 0 is a dull thud and 1 is a crisp click. */
const SHARPNESS = 0.6;

export function createDeviceHaptics(): Haptics {
  return {
    playPulse(intensity) {
      // Android maps intensity 0 to its lowest amplitude, which still vibrates.
      if (intensity <= 0) {
        return;
      }
      const strength = intensity / 100;
      const duration = Math.round(
        MIN_DURATION_MS + (MAX_DURATION_MS - MIN_DURATION_MS) * strength,
      );
      HapticFeedback.triggerPattern(
        [
          {
            time: 0,
            type: 'transient',
            intensity: strength,
            sharpness: SHARPNESS,
            duration,
          },
        ],
        // Keys sound with the ringer off, so they also vibrate. The app has its own vibration setting.
        { ignoreAndroidSystemSettings: true },
      );
    },
  };
}
