import type { ReactElement } from 'react';
import { useKeyFeedback, type KeyboardFeel } from '../../hooks/useKeyFeedback';
import { useRuntime } from '../../hooks/useRuntime';
import { Keyboard, type KeyboardProps } from './Keyboard';

interface PlayableKeyboardProps extends KeyboardProps {
  design: KeyboardProps['design'] & KeyboardFeel;
  /** Whether a finger press adds to the user's tap count. */
  countsTaps: boolean;
}

/** A `Keyboard` whose finger presses sound and vibrate. The callbacks run after the sound starts. */
export function PlayableKeyboard({
  countsTaps,
  onKeyPress,
  onKeyRelease,
  ...keyboardProps
}: PlayableKeyboardProps): ReactElement {
  const { tapCounter } = useRuntime();
  const { playPress, playRelease } = useKeyFeedback(keyboardProps.design);

  function handleKeyPress(keyIndex: number): void {
    playPress(keyIndex);
    if (countsTaps) {
      tapCounter.addTap();
    }
    onKeyPress?.(keyIndex);
  }

  function handleKeyRelease(keyIndex: number): void {
    playRelease(keyIndex);
    onKeyRelease?.(keyIndex);
  }

  return (
    <Keyboard
      {...keyboardProps}
      onKeyPress={handleKeyPress}
      onKeyRelease={handleKeyRelease}
    />
  );
}
