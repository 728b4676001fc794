import { useSyncExternalStore } from 'react';
import type { Playback, PlaybackStatus } from '../audio/playback';

export function usePlaybackStatus(playback: Playback): PlaybackStatus {
  return useSyncExternalStore(playback.subscribeToStatus, playback.getStatus);
}
