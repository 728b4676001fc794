import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../src/components/controls/AppText';
import { KeyboardCase } from '../../src/components/keyboard/KeyboardCase';
import { Keycap } from '../../src/components/keyboard/Keycap';
import { DesignBackground } from '../../src/components/scenes/DesignBackground';
import type { Design } from '../../src/domain/design';
import { fitKeyboard, getKeyOrigin } from '../../src/domain/keyboardLayout';
import { getKeyTravel } from '../../src/domain/keyFeel';
import { useKeyFeedback } from '../../src/hooks/useKeyFeedback';
import { formatCount } from '../../src/localization/format';
import { spacing } from '../../src/styles/tokens';

interface PressableBoardProps {
  design: Design;
}

/** React Native Web alone delays `onPressIn`, by 50 ms, which would make the comparison unfair. */
const NO_PRESS_DELAY = { delayPressIn: 0 };

/**
 * The baseline of the press benchmark: one `Pressable` per key, with the
 * pressed keys and the count in React state. It shares Board's memoised
 * artwork and audio path, and starts the sound before it sets state. It has
 * no spring, no sliding and no multi-touch.
 */
export function PressableBoard({ design }: PressableBoardProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { playPress, playRelease } = useKeyFeedback(design);
  const [pressedIndices, setPressedIndices] = useState<number[]>([]);
  const [tapCount, setTapCount] = useState(0);
  const layout = useMemo(
    () => fitKeyboard(design.size, { width: width - 2 * spacing.md, height }),
    [design.size, width, height],
  );
  const pressedStyle = {
    opacity: 0.85,
    transform: [{ translateY: getKeyTravel(design.heightMm) }, { scale: 0.93 }],
  };

  function handlePressIn(keyIndex: number): void {
    playPress(keyIndex);
    setPressedIndices(indices => [...indices, keyIndex]);
    setTapCount(count => count + 1);
  }

  function handlePressOut(keyIndex: number): void {
    playRelease(keyIndex);
    setPressedIndices(indices => indices.filter(index => index !== keyIndex));
  }

  return (
    <View testID="baseline-screen" style={styles.screen}>
      <DesignBackground design={design} />
      <View
        testID="board-keyboard"
        style={{ width: layout.width, height: layout.height }}
      >
        <KeyboardCase
          caseType={design.caseType}
          size={design.size}
          width={layout.width}
        />
        {design.capColors.map((color, keyIndex) => {
          const { x, y } = getKeyOrigin(layout, keyIndex);
          return (
            <Pressable
              {...NO_PRESS_DELAY}
              key={keyIndex}
              testID={`board-key-${keyIndex}`}
              onPressIn={() => handlePressIn(keyIndex)}
              onPressOut={() => handlePressOut(keyIndex)}
              style={[
                styles.key,
                { left: x, top: y },
                pressedIndices.includes(keyIndex) && pressedStyle,
              ]}
            >
              <Keycap
                size={layout.keySize}
                color={color}
                material={design.material}
                heightMm={design.heightMm}
                legend={design.legends[keyIndex]}
              />
            </Pressable>
          );
        })}
      </View>
      <AppText variant="display" testID="board-tap-count">
        {formatCount(tapCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  key: { position: 'absolute' },
});
