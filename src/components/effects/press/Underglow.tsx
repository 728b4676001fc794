import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useKeyLogReaction } from '../../keyboard/keyMotion';
import { getPaletteColor } from '../effectColors';
import type { EffectLayerProps } from '../effectLayer';

const IDLE_OPACITY = 0.22;
/** The share of the remaining range that one press adds. */
const PRESS_GAIN = 0.7;
const RISE_TIMING = {
  duration: 90,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};
/** Slow at first, so that fast tapping holds the light instead of flickering it. */
const DECAY_TIMING = {
  duration: 1300,
  easing: Easing.inOut(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

/** Light under the case. It brightens with each press and decays to a faint glow. */
export function Underglow({
  layout,
  motion,
  palette,
  isEnabled,
}: EffectLayerProps): ReactElement {
  const level = useSharedValue(0);
  useEffect(() => () => level.set(0), [level, isEnabled]);
  useKeyLogReaction(motion.pressLog, () => {
    'worklet';
    if (isEnabled) {
      const peak = level.get() + (1 - level.get()) * PRESS_GAIN;
      level.set(
        withSequence(
          ReduceMotion.Never,
          withTiming(peak, RISE_TIMING),
          withTiming(0, DECAY_TIMING),
        ),
      );
    }
  });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: IDLE_OPACITY + (1 - IDLE_OPACITY) * level.get(),
  }));

  const radius = layout.width * 0.1;
  const glowStyle = {
    margin: radius * 0.1,
    borderRadius: layout.keySize * 0.3,
    boxShadow:
      `0 ${radius * 0.15}px ${radius * 0.5}px ${radius * 0.2}px ${palette[0]}, ` +
      `0 ${radius * 0.7}px ${radius * 1.8}px ${radius * 0.5}px ${palette[0]}99, ` +
      `0 ${-radius * 0.5}px ${radius * 1.6}px ${radius * 0.3}px ${getPaletteColor(palette, 1)}80`,
  };
  return (
    <Animated.View
      testID="effects-underglow-view"
      style={[StyleSheet.absoluteFill, glowStyle, animatedStyle]}
    />
  );
}
