import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { CAP_TRANSFORM_ORIGIN, getCapTransform } from '../../keyboard/Key';
import type { AnimationSlot } from '../animationPool';
import { smoothStep } from '../curves';
import { lightenColor } from '../effectColors';

interface CapGlowProps {
  slots: AnimationSlot<number>[];
  keyProgress: SharedValue<number>;
  color: string;
  keySize: number;
  /** Key travel, in dp. */
  travel: number;
  capTopStyle: ViewStyle;
}

const FADE_END_PROGRESS = 0.8;

/** Lights the rim of a cap's top face while the key is down, then fades. The legend stays clear. */
export function CapGlow({
  slots,
  keyProgress,
  color,
  keySize,
  travel,
  capTopStyle,
}: CapGlowProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const latestProgress = Math.min(...slots.map(slot => slot.progress.get()));
    return {
      opacity: Math.max(
        keyProgress.get(),
        1 - smoothStep(latestProgress, 0, FADE_END_PROGRESS),
      ),
      transform: getCapTransform(keyProgress.get(), travel),
    };
  });
  const rimColor = lightenColor(color, 0.28);
  const glowStyle = {
    backgroundColor: `${rimColor}59`,
    boxShadow:
      `inset 0 0 ${keySize * 0.035}px ${keySize * 0.02}px ${rimColor}, ` +
      `inset 0 0 ${keySize * 0.17}px ${color}, ` +
      `0 0 ${keySize * 0.05}px ${keySize * 0.01}px ${rimColor}, ` +
      `0 0 ${keySize * 0.3}px ${keySize * 0.1}px ${color}CC`,
  };
  return (
    <Animated.View
      testID="effects-cap-glow-view"
      style={[StyleSheet.absoluteFill, styles.cap, animatedStyle]}
    >
      <View style={[capTopStyle, glowStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cap: { transformOrigin: CAP_TRANSFORM_ORIGIN },
});
