import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getKeyCenter, type Point } from '../../../domain/keyboardLayout';
import { useKeyLogReaction } from '../../keyboard/keyMotion';
import {
  getLatestElapsedMs,
  startAnimation,
  useAnimationPool,
  type AnimationSlot,
} from '../animationPool';
import { getEnvelope, TURN } from '../curves';
import { getPaletteColor, lightenColor } from '../effectColors';
import type { EffectLayerProps } from '../effectLayer';

interface PulseWaveProps {
  slot: AnimationSlot<Point>;
  color: string;
}

/** At most three pulses in any second, the limit in WCAG 2.3.1, with a margin for frame timing. */
const MIN_INTERVAL_MS = 380;
const SLOT_COUNT = 2;
const DURATION_MS = SLOT_COUNT * MIN_INTERVAL_MS;
/** The wave has no sharp edge, so a small view that is scaled up looks the same and uses less memory. */
const WAVE_SIZE = 256;
const INITIAL_CENTER: Point = { x: 0, y: 0 };

function PulseWave({ slot, color }: PulseWaveProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const endScale = (1.45 * Math.hypot(width, height)) / WAVE_SIZE;
  const animatedStyle = useAnimatedStyle(() => {
    const progress = slot.progress.get();
    const { x, y } = slot.parameters.get();
    return {
      opacity: getEnvelope(progress, 0.06, 0.3),
      transform: [
        { translateX: x - WAVE_SIZE / 2 },
        { translateY: y - WAVE_SIZE / 2 },
        { scale: endScale * (0.2 + 0.8 * Math.sin((progress * TURN) / 4)) },
      ],
    };
  });
  const backgroundImage = `radial-gradient(circle closest-side at 50% 50%, ${color}00 30%, ${color}1F 62%, ${color}66 86%, ${lightenColor(color, 0.22)}99 93%, ${color}33 96%, ${color}00 100%)`;
  return (
    <Animated.View
      testID="effects-pulse-view"
      style={[styles.wave, { backgroundImage }, animatedStyle]}
    />
  );
}

/** A wave of colour that spreads from the pressed key over the whole stage. */
export function ScreenPulse({
  layout,
  motion,
  palette,
  isEnabled,
}: EffectLayerProps): ReactElement[] {
  const pool = useAnimationPool({
    slotCount: SLOT_COUNT,
    durationMs: DURATION_MS,
    initialParameters: INITIAL_CENTER,
    isEnabled,
  });
  useKeyLogReaction(motion.pressLog, keyIndex => {
    'worklet';
    if (getLatestElapsedMs(pool) >= MIN_INTERVAL_MS) {
      startAnimation(pool, getKeyCenter(layout, keyIndex));
    }
  });
  return pool.slots.map((slot, slotIndex) => (
    <PulseWave
      key={slotIndex}
      slot={slot}
      color={getPaletteColor(palette, slotIndex)}
    />
  ));
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', width: WAVE_SIZE, height: WAVE_SIZE },
});
