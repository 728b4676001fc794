import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { KEY_UNITS } from '../../../domain/keyboardLayout';
import type { Legend } from '../../../domain/legend';
import { KeyLegend } from '../../keyboard/KeyLegend';
import type { AnimationSlot } from '../animationPool';
import {
  easeOut,
  easeOutBack,
  getEnvelope,
  normalize,
  sampleRange,
} from '../curves';
import { lightenColor } from '../effectColors';

interface FloatingLegendProps {
  /** Its parameter is a random seed. */
  slot: AnimationSlot<number>;
  legend: Legend;
  color: string;
  keySize: number;
}

const BLANK_KEY_LEGEND: Legend = { type: 'icon', value: 'music-note' };
/** Upper limits, in dp, that keep the badge of a very large key on the stage. */
const MAX_BADGE_SIZE = 84;
const MAX_RISE = 230;
/** The legend is laid out as on a key this many times the badge's size. */
const LEGEND_SCALE = 1.4;
const LEGEND_FACE = {
  x: 15,
  y: 15,
  width: KEY_UNITS - 30,
  height: KEY_UNITS - 30,
  radius: 0,
};

/** A key's legend on a badge, which pops out from under the finger and drifts up. */
export function FloatingLegend({
  slot,
  legend,
  color,
  keySize,
}: FloatingLegendProps): ReactElement {
  const size = Math.min(MAX_BADGE_SIZE, keySize * 0.7);
  const rise = Math.min(MAX_RISE, keySize * 1.6);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = slot.progress.get();
    const drift = sampleRange(slot.parameters.get(), 0, -1, 1);
    return {
      opacity: getEnvelope(progress, 0.04, 0.6),
      transform: [
        { translateX: drift * rise * 0.35 * progress },
        {
          translateY:
            -rise * (0.1 + 0.65 * easeOut(progress) + 0.25 * progress),
        },
        { rotate: `${(drift * 0.4 * easeOut(progress)).toFixed(3)}rad` },
        { scale: easeOutBack(normalize(progress, 0, 0.28)) },
      ],
    };
  });
  const fillColor = lightenColor(color, 0.27);
  const badgeStyle = {
    left: (keySize - size) / 2,
    top: (keySize - size) / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: fillColor,
    boxShadow: `0 0 0 ${size * 0.05}px ${color}, 0 ${size * 0.1}px ${size * 0.3}px ${color}99`,
  };
  const legendOffset = (size * (1 - LEGEND_SCALE)) / 2;
  return (
    <Animated.View
      testID="effects-legend-view"
      style={[styles.badge, badgeStyle, animatedStyle]}
    >
      <KeyLegend
        legend={legend.type === 'none' ? BLANK_KEY_LEGEND : legend}
        capColor={fillColor}
        material="pbt"
        face={LEGEND_FACE}
        keySize={size * LEGEND_SCALE}
        origin={{ x: legendOffset, y: legendOffset }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute' },
});
