import { useRef, useState, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Playback } from '../../audio/playback';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { DRUM_VOICES } from '../../domain/drumKit';
import { STEPS_PER_BEAT, type Groove } from '../../domain/groove';
import {
  getPlaylistPosition,
  type PlaylistPosition,
} from '../../domain/groovePlaylist';
import { usePlaybackFrames } from '../../hooks/usePlaybackFrames';
import type { GroovePlayer } from './useGroovePlayer';

export interface Playhead {
  groove: Groove;
  barIndex: number;
  /** Changes without a render. */
  stepIndex: SharedValue<number>;
}

interface DrawnPosition extends PlaylistPosition {
  playback: Playback;
}

const BURST_KEY_INDEX = DRUM_VOICES.indexOf('snare');

function isSameBar(left: DrawnPosition, right: DrawnPosition): boolean {
  return (
    left.playback === right.playback &&
    left.groove === right.groove &&
    left.barIndex === right.barIndex
  );
}

function getBeatIndex({ stepIndex }: PlaylistPosition): number {
  return Math.floor(stepIndex / STEPS_PER_BEAT);
}

/** Follows the audio clock: moves the keys, bursts on each beat, and renders once per bar. */
export function usePlayhead(
  { playback, playlist }: GroovePlayer,
  keyboardRef: RefObject<KeyboardHandle | null>,
): Playhead {
  const stepIndex = useSharedValue(0);
  const drawnRef = useRef<DrawnPosition | null>(null);
  const [bar, setBar] = useState<DrawnPosition | null>(null);

  function drawPosition(position: DrawnPosition): void {
    const drawn = drawnRef.current;
    drawnRef.current = position;
    const isNewBar = !drawn || !isSameBar(drawn, position);
    if (isNewBar) {
      setBar(position);
    }
    if (isNewBar || getBeatIndex(drawn) !== getBeatIndex(position)) {
      keyboardRef.current?.fireBurst(BURST_KEY_INDEX);
    }
    stepIndex.set(position.stepIndex);
  }

  usePlaybackFrames(playback, {
    onEvent: ({ direction, keyIndex }) =>
      direction === 'press'
        ? keyboardRef.current?.pressKey(keyIndex, { hasBurst: false })
        : keyboardRef.current?.releaseKey(keyIndex),
    onFrame: playedSeconds => {
      // The played time stays at 0 until the first step sounds.
      if (playedSeconds > 0) {
        drawPosition({
          ...getPlaylistPosition(playlist, playedSeconds),
          playback,
        });
      }
    },
    onReset: () => keyboardRef.current?.releaseAllKeys(),
  });

  const { groove, barIndex } =
    bar?.playback === playback ? bar : getPlaylistPosition(playlist, 0);
  return { groove, barIndex, stepIndex };
}
