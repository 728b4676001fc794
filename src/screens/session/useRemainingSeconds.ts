import { useEffect, useState } from 'react';
import { usePlaybackFrames } from '../../hooks/usePlaybackFrames';
import type { TypingSession } from './typingSession';

function getRemainingSeconds({ choice, playback }: TypingSession): number {
  return Math.ceil(choice.minutes * 60 - playback.getPlayedSeconds());
}

/** Whole seconds left on the audio clock. */
export function useRemainingSeconds(session: TypingSession): number {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(session));
  usePlaybackFrames(session.playback, {
    onFrame: () => setSeconds(getRemainingSeconds(session)),
  });
  // No frames run in the background, where a call or the notification can pause the session.
  useEffect(
    () =>
      session.playback.subscribeToStatus(() =>
        setSeconds(getRemainingSeconds(session)),
      ),
    [session],
  );
  return seconds;
}
