import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/controls/Icon';
import type { KeyOverlayGeometry } from '../../components/keyboard/KeyboardBody';
import { COLORS } from '../../styles/colors';

// The fade is the only feedback for a miss on the board, so it also runs with reduced motion.
const FADE_TIMING = { duration: 550, reduceMotion: ReduceMotion.Never };

/** A cross on a cap's top face. It fades out after mounting. */
export function MissMarker({
  keySize,
  capTopStyle,
}: KeyOverlayGeometry): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withTiming(0, FADE_TIMING)), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      testID="game-miss-marker"
      style={[styles.marker, capTopStyle, fadeStyle]}
    >
      <Icon name="close-thick" size={keySize * 0.4} color={COLORS.dark.text} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.danger,
  },
});
