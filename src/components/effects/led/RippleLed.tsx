import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useKeyLogReaction, type KeyMotion } from '../../keyboard/keyMotion';
import { startAnimation, useAnimationPool } from '../animationPool';
import { LedGrid } from './LedGrid';
import {
  getRippleState,
  listKeyPositions,
  RIPPLE_DURATION_MS,
  type KeyPosition,
} from './ledPatterns';
import type { AnimatedLedProps } from './ledProps';

interface RippleLedProps extends AnimatedLedProps {
  motion: KeyMotion;
}

const RIPPLE_SLOT_COUNT = 8;
const FIRST_KEY: KeyPosition = { x: 0, y: 0 };

export function RippleLed({
  led,
  layout,
  motion,
  isEnabled,
}: RippleLedProps): ReactElement {
  const pool = useAnimationPool({
    slotCount: RIPPLE_SLOT_COUNT,
    durationMs: RIPPLE_DURATION_MS,
    initialParameters: FIRST_KEY,
    isEnabled,
  });
  const keys = listKeyPositions(layout);
  useKeyLogReaction(motion.pressLog, keyIndex => {
    'worklet';
    startAnimation(pool, keys[keyIndex] ?? FIRST_KEY);
  });

  const states = useDerivedValue(() => {
    const ripples = pool.slots.map(slot => ({
      progress: slot.progress.get(),
      center: slot.parameters.get(),
    }));
    return keys.map(key => getRippleState(ripples, key));
  });
  return <LedGrid led={led} layout={layout} states={states} />;
}
