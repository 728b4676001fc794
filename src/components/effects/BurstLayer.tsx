import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { Burst } from '../../domain/design';
import type { Size } from '../../domain/keyboardLayout';
import { useKeyLogReaction } from '../keyboard/keyMotion';
import { hasCapacity, startAnimation, useAnimationPool } from './animationPool';
import { BURST_DEFINITIONS } from './bursts/burstDefinitions';
import type { EffectLayerProps } from './effectLayer';
import { createEmission, getBurstScale, INITIAL_EMISSION } from './emission';
import { ParticleGroup } from './ParticleGroup';

interface BurstLayerProps extends EffectLayerProps {
  burst: Burst;
  /** Size of the keyboard's container. */
  box: Size;
}

/** A fixed pool of particles. A burst that finds no capacity is dropped. */
export function BurstLayer({
  burst,
  box,
  layout,
  motion,
  palette,
  isEnabled,
}: BurstLayerProps): ReactElement[] {
  const definition = BURST_DEFINITIONS[burst];
  const pool = useAnimationPool({
    slotCount: definition.slotCount,
    durationMs: definition.durationMs,
    initialParameters: INITIAL_EMISSION,
    isEnabled,
  });
  const burstCount = useSharedValue(0);

  useKeyLogReaction(motion.burstLog, keyIndex => {
    'worklet';
    if (hasCapacity(pool)) {
      burstCount.set(burstCount.get() + 1);
      startAnimation(
        pool,
        createEmission(layout, box, keyIndex, burstCount.get()),
      );
    }
  });

  return pool.slots.map((slot, slotIndex) => (
    <ParticleGroup
      key={slotIndex}
      definition={definition}
      slot={slot}
      slotIndex={slotIndex}
      palette={palette}
      scale={getBurstScale(box)}
    />
  ));
}
