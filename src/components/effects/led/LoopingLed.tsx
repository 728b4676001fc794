import { useEffect, type ReactElement } from 'react';
import {
  cancelAnimation,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
} from 'react-native-reanimated';
import { createProgressAnimation } from '../animationPool';
import { LedGrid } from './LedGrid';
import {
  LED_LOOP_MS,
  listKeyPositions,
  type LoopingPattern,
} from './ledPatterns';
import type { AnimatedLedProps } from './ledProps';

interface LoopingLedProps extends AnimatedLedProps {
  getState: LoopingPattern;
}

const REPEAT_FOREVER = -1;

export function LoopingLed({
  led,
  layout,
  isEnabled,
  getState,
}: LoopingLedProps): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    phase.set(0);
    phase.set(
      withRepeat(
        createProgressAnimation(LED_LOOP_MS),
        REPEAT_FOREVER,
        false,
        undefined,
        ReduceMotion.Never,
      ),
    );
    return () => cancelAnimation(phase);
  }, [isEnabled, phase]);

  const keys = listKeyPositions(layout);
  const states = useDerivedValue(() =>
    keys.map(key => getState(phase.get(), key, keys.length)),
  );
  return <LedGrid led={led} layout={layout} states={states} />;
}
