import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getKeyCenter } from '../../../domain/keyboardLayout';
import { useKeyLogReaction } from '../../keyboard/keyMotion';
import { startAnimation, useAnimationPool } from '../animationPool';
import { TURN } from '../curves';
import type { EffectLayerProps } from '../effectLayer';

interface CaseBounceProps extends Omit<EffectLayerProps, 'palette'> {
  children: ReactNode;
}

const DURATION_MS = 560;
const OSCILLATION_COUNT = 2.5;
const SLOT_COUNT = 6;
/** Amplitudes. The first is a ratio of the keyboard's width. */
const DIP_RATIO = 0.022;
const SQUASH_RATIO = 0.022;
const TILT_RADIANS = 0.03;

/** A damped spring's response to an impulse. It starts and ends at 0. */
function getDisplacement(progress: number): number {
  'worklet';
  return Math.sin(TURN * OSCILLATION_COUNT * progress) * (1 - progress) ** 3;
}

/** Dips `children` on a press and tilts them towards the key. Overlapping presses add up, within a limit. */
export function CaseBounce({
  layout,
  motion,
  isEnabled,
  children,
}: CaseBounceProps): ReactElement {
  // A slot's parameter is the key's horizontal position, from -1 to 1.
  const pool = useAnimationPool({
    slotCount: SLOT_COUNT,
    durationMs: DURATION_MS,
    initialParameters: 0,
    isEnabled,
  });
  const { width } = layout;
  useKeyLogReaction(motion.pressLog, keyIndex => {
    'worklet';
    startAnimation(pool, (2 * getKeyCenter(layout, keyIndex).x) / width - 1);
  });

  const animatedStyle = useAnimatedStyle(() => {
    let dipSum = 0;
    let tiltSum = 0;
    for (const { progress, parameters } of pool.slots) {
      const displacement = getDisplacement(progress.get());
      dipSum += displacement;
      tiltSum += displacement * parameters.get();
    }
    const dip = Math.tanh(dipSum);
    return {
      transform: [
        { translateY: dip * DIP_RATIO * width },
        { rotate: `${(Math.tanh(tiltSum) * TILT_RADIANS).toFixed(4)}rad` },
        { scaleX: 1 + (dip * SQUASH_RATIO) / 2 },
        { scaleY: 1 - dip * SQUASH_RATIO },
      ],
    };
  });

  return (
    <Animated.View
      testID="effects-bounce-view"
      style={[styles.body, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
