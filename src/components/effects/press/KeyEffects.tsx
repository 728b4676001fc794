import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Material } from '../../../domain/design';
import { getKeyOrigin } from '../../../domain/keyboardLayout';
import { getKeyTravel } from '../../../domain/keyFeel';
import type { Legend } from '../../../domain/legend';
import { createCapShape } from '../../keyboard/artwork/capShape';
import { createCapTopStyle } from '../../keyboard/Key';
import { useKeyLogReaction } from '../../keyboard/keyMotion';
import { startAnimation, useAnimationPool } from '../animationPool';
import type { EffectLayerProps } from '../effectLayer';
import { CapGlow } from './CapGlow';
import { FloatingLegend } from './FloatingLegend';
import { Ring } from './Ring';

interface KeyEffectsProps extends Omit<EffectLayerProps, 'palette'> {
  keyIndex: number;
  color: string;
  legend: Legend;
  material: Material;
  heightMm: number;
  hasCapGlow: boolean;
  hasRing: boolean;
  hasFloatingLegend: boolean;
}

const DURATION_MS = 900;
const MAX_SLOTS_PER_KEY = 5;
const SLOTS_PER_KEYBOARD = 16;

/** The effects that belong to one key. A small keyboard, whose keys repeat more, has more slots per key. */
export const KeyEffects = memo(function KeyEffectsView({
  layout,
  motion,
  isEnabled,
  keyIndex,
  color,
  legend,
  material,
  heightMm,
  hasCapGlow,
  hasRing,
  hasFloatingLegend,
}: KeyEffectsProps): ReactElement {
  const { keySize, columnCount, rowCount } = layout;
  const { pressLog, keyProgress } = motion;
  const pool = useAnimationPool({
    slotCount: Math.min(
      MAX_SLOTS_PER_KEY,
      Math.ceil(SLOTS_PER_KEYBOARD / (columnCount * rowCount)),
    ),
    durationMs: DURATION_MS,
    initialParameters: 0,
    isEnabled,
  });
  useKeyLogReaction(pressLog, pressedKeyIndex => {
    'worklet';
    if (pressedKeyIndex === keyIndex) {
      startAnimation(pool, pressLog.get().entryCount + keyIndex);
    }
  });

  const { x, y } = getKeyOrigin(layout, keyIndex);
  const progress = keyProgress[keyIndex];
  const sharedProps = { color, keySize };
  return (
    <View
      style={[
        styles.cell,
        { left: x, top: y, width: keySize, height: keySize },
      ]}
    >
      {hasCapGlow && progress && (
        <CapGlow
          {...sharedProps}
          slots={pool.slots}
          keyProgress={progress}
          travel={getKeyTravel(heightMm)}
          capTopStyle={createCapTopStyle(
            createCapShape(material, heightMm),
            keySize,
          )}
        />
      )}
      {hasRing &&
        pool.slots.map((slot, slotIndex) => (
          <Ring key={slotIndex} {...sharedProps} slot={slot} />
        ))}
      {hasFloatingLegend &&
        pool.slots.map((slot, slotIndex) => (
          <FloatingLegend
            key={slotIndex}
            {...sharedProps}
            slot={slot}
            legend={legend}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
});
