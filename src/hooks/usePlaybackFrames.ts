import { useEffect, useEffectEvent } from 'react';
import type { Playback } from '../audio/playback';
import type { KeyEvent } from '../domain/keyEvent';
import { useIsScreenActive } from './useIsScreenActive';
import { usePlaybackStatus } from './usePlaybackStatus';

interface PlaybackFrameHandlers<Event> {
  /** Called in the first frame after the audio clock passes the event. */
  onEvent?(event: Event): void;
  /** Called once per frame, after that frame's events. */
  onFrame?(playedSeconds: number): void;
  /** Called when events stop or are skipped. Release any key that is still down. */
  onReset?(): void;
}

/** After a longer gap between frames, the missed events are skipped instead of drawn at once. */
const MAX_FRAME_GAP_SECONDS = 0.5;

/** Drives visuals from the audio clock while `playback` plays and the screen is visible. */
export function usePlaybackFrames<Event extends KeyEvent>(
  playback: Playback<Event>,
  handlers: PlaybackFrameHandlers<Event>,
): void {
  const isPlaying = usePlaybackStatus(playback) === 'playing';
  const isScreenActive = useIsScreenActive();

  const resetVisuals = useEffectEvent(() => handlers.onReset?.());
  const drawInterval = useEffectEvent(
    (fromSeconds: number, toSeconds: number) => {
      if (toSeconds - fromSeconds > MAX_FRAME_GAP_SECONDS) {
        handlers.onReset?.();
      } else if (handlers.onEvent) {
        playback.listEvents(fromSeconds, toSeconds).forEach(handlers.onEvent);
      }
      handlers.onFrame?.(toSeconds);
    },
  );

  useEffect(() => {
    if (!isPlaying || !isScreenActive) {
      return undefined;
    }
    let drawnSeconds = playback.getPlayedSeconds();
    let frameId = requestAnimationFrame(function drawFrame() {
      frameId = requestAnimationFrame(drawFrame);
      const playedSeconds = playback.getPlayedSeconds();
      drawInterval(drawnSeconds, playedSeconds);
      drawnSeconds = playedSeconds;
    });
    return () => {
      cancelAnimationFrame(frameId);
      resetVisuals();
    };
  }, [playback, isPlaying, isScreenActive]);
}
