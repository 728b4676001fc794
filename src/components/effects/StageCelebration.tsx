import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { Celebration } from './Celebration';

/** A `Celebration` over the middle of its parent. It draws nothing with reduced motion. */
export function StageCelebration(): ReactElement | null {
  return useReducedMotion() ? null : (
    <View style={styles.anchor}>
      <Celebration />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: '40%',
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
