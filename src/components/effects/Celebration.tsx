import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { LED_PALETTES } from '../keyboard/ledColor';
import { startAnimation, useAnimationPool } from './animationPool';
import { confetti } from './bursts/confetti';
import { INITIAL_EMISSION } from './emission';
import { ParticleGroup } from './ParticleGroup';

/** Horizontal distances from the centre, in dp. */
const ORIGIN_OFFSETS = [-110, 0, 110];
/** Far enough below a toast that the confetti peaks around it and stays on the screen. */
const ORIGIN_Y = 100;
const SCALE = 0.72;

/** Throws confetti once, on mount, from below its parent. It takes no touches. */
export function Celebration(): ReactElement {
  const pool = useAnimationPool({
    slotCount: ORIGIN_OFFSETS.length,
    durationMs: confetti.durationMs,
    initialParameters: INITIAL_EMISSION,
    isEnabled: true,
  });
  useEffect(() => {
    ORIGIN_OFFSETS.forEach((x, seed) =>
      scheduleOnUI(startAnimation, pool, {
        ...INITIAL_EMISSION,
        seed,
        radius: 120,
        origin: { x, y: ORIGIN_Y },
      }),
    );
  }, [pool]);

  return (
    <View aria-hidden testID="effects-celebration-view" style={styles.origin}>
      {pool.slots.map((slot, slotIndex) => (
        <ParticleGroup
          key={slotIndex}
          definition={confetti}
          slot={slot}
          slotIndex={slotIndex}
          palette={LED_PALETTES.rainbow}
          scale={SCALE}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    left: '50%',
    bottom: 0,
    pointerEvents: 'none',
  },
});
