import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Led } from '../../domain/design';
import type { KeyboardLayout } from '../../domain/keyboardLayout';
import { createLedGlowStyle, getLedOpacity } from './ledGlow';

interface StaticLedLayerProps {
  led: Led;
  layout: KeyboardLayout;
}

/** Steady backlighting, drawn between the case and the caps. */
export const StaticLedLayer = memo(function StaticLedLayerView({
  led,
  layout,
}: StaticLedLayerProps): ReactElement | null {
  if (!led.on) {
    return null;
  }
  const opacity = getLedOpacity(led.brightness);
  const keyCount = layout.columnCount * layout.rowCount;
  return (
    <View style={styles.layer}>
      {Array.from({ length: keyCount }, (_, keyIndex) => (
        <View
          key={keyIndex}
          style={[createLedGlowStyle(layout, keyIndex, led.color), { opacity }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
