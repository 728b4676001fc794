import { Platform } from 'react-native';
import { getAudioRouteModule } from '../../modules/audio-route';
import type { Unsubscribe } from '../services/emitter';

/**
 * Calls `listener` when Android is about to route audio from headphones to the speaker.
 * It never fires on iOS, where the audio library's `routeChange` event reports this.
 */
export function subscribeToAudioBecomingNoisy(
  listener: () => void,
): Unsubscribe {
  if (Platform.OS !== 'android') {
    return () => {};
  }
  const subscription = getAudioRouteModule().addListener(
    'onAudioBecomingNoisy',
    listener,
  );
  return () => subscription.remove();
}
