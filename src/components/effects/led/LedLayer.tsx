import { memo, type ReactElement } from 'react';
import { LED_MODES, type Led } from '../../../domain/design';
import type { KeyboardLayout } from '../../../domain/keyboardLayout';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import type { KeyMotion } from '../../keyboard/keyMotion';
import { StaticLedLayer } from '../../keyboard/StaticLedLayer';
import { LOOPING_PATTERNS } from './ledPatterns';
import { LoopingLed } from './LoopingLed';
import { RippleLed } from './RippleLed';

interface LedLayerProps {
  led: Led;
  layout: KeyboardLayout;
  motion: KeyMotion;
}

/** Backlighting in the design's mode. With reduced motion, every mode is steady. */
export const LedLayer = memo(function LedLayerView({
  led,
  layout,
  motion,
}: LedLayerProps): ReactElement {
  const isEnabled = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const mode = LED_MODES[led.mode] ?? 'steady';
  const isLit = led.on && led.brightness > 0;

  if (!isLit || isMotionReduced || mode === 'steady') {
    return <StaticLedLayer led={led} layout={layout} />;
  }
  return mode === 'ripple' ? (
    <RippleLed
      led={led}
      layout={layout}
      motion={motion}
      isEnabled={isEnabled}
    />
  ) : (
    <LoopingLed
      key={mode}
      led={led}
      layout={layout}
      getState={LOOPING_PATTERNS[mode]}
      isEnabled={isEnabled}
    />
  );
});
