import { memo, type ReactElement, useRef } from 'react';
import type { Playback } from '../../audio/playback';
import { Keyboard } from '../../components/keyboard/Keyboard';
import type { KeyboardHandle } from '../../components/keyboard/useKeyboardHandle';
import { SESSION_DESIGN } from '../../data/sessionDesign';
import { usePlaybackFrames } from '../../hooks/usePlaybackFrames';

interface TypingKeyboardProps {
  playback: Playback;
}

export const TypingKeyboard = memo(function TypingKeyboardView({
  playback,
}: TypingKeyboardProps): ReactElement {
  const keyboard = useRef<KeyboardHandle>(null);
  usePlaybackFrames(playback, {
    onEvent: ({ direction, keyIndex }) =>
      direction === 'press'
        ? keyboard.current?.pressKey(keyIndex)
        : keyboard.current?.releaseKey(keyIndex),
    onReset: () => keyboard.current?.releaseAllKeys(),
  });
  return (
    <Keyboard
      ref={keyboard}
      design={SESSION_DESIGN}
      isInteractive={false}
      testArea="session"
    />
  );
});
