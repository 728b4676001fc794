import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { AnimationSlot } from '../animationPool';
import { easeOut, getEnvelope, normalize } from '../curves';
import { lightenColor } from '../effectColors';

interface RingProps {
  slot: AnimationSlot<number>;
  color: string;
  keySize: number;
}

const END_PROGRESS = 0.7;
/** Upper limit, in dp, of how far a ring travels beyond its key. */
const MAX_SPREAD = 130;

/** A ring of light that expands from a key. It is laid out at its final size, so it stays sharp. */
export function Ring({ slot, color, keySize }: RingProps): ReactElement {
  const spread = Math.min(MAX_SPREAD, keySize * 0.9);
  const diameter = keySize + 2 * spread;
  const startScale = (0.8 * keySize) / diameter;
  const animatedStyle = useAnimatedStyle(() => {
    const life = normalize(slot.progress.get(), 0, END_PROGRESS);
    return {
      opacity: getEnvelope(life, 0.03, 0.15),
      transform: [{ scale: startScale + (1 - startScale) * easeOut(life) }],
    };
  });
  const ringStyle = {
    position: 'absolute',
    left: -spread,
    top: -spread,
    width: diameter,
    height: diameter,
    backgroundImage: `radial-gradient(circle closest-side at 50% 50%, ${color}00 62%, ${color}59 86%, ${color} 92%, ${lightenColor(color, 0.28)} 94%, ${color} 96%, ${color}00 100%)`,
  } as const;
  return (
    <Animated.View
      testID="effects-ring-view"
      style={[ringStyle, animatedStyle]}
    />
  );
}
