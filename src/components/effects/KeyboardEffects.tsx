import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardLayout, Size } from '../../domain/keyboardLayout';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { KeyboardAppearance } from '../keyboard/keyboardAppearance';
import type { KeyMotion } from '../keyboard/keyMotion';
import { BurstLayer } from './BurstLayer';
import { createEffectPalette } from './effectColors';

interface KeyboardEffectsProps {
  design: KeyboardAppearance;
  layout: KeyboardLayout;
  /** Size of the keyboard's container. */
  box: Size;
  motion: KeyMotion;
  /** The case and the keys. */
  children: ReactNode;
}

/**
 * Draws a design's press effects behind and in front of `children`.
 *
 * The burst and the screen pulse overflow the keyboard and take no touches.
 * Their stage is the nearest ancestor with `overflow: 'hidden'`, so a screen
 * sets that style on the view that they should fill, and on none inside it.
 */
export function KeyboardEffects({
  design,
  layout,
  box,
  motion,
  children,
}: KeyboardEffectsProps): ReactElement {
  const { led, capColors, burst } = design;
  const isEnabled = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const palette = useMemo(
    () => createEffectPalette({ led, capColors }),
    [led, capColors],
  );
  const layerProps = { layout, motion, palette, isEnabled };

  return (
    <>
      {children}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
        {burst && !isMotionReduced && (
          <BurstLayer key={burst} {...layerProps} burst={burst} box={box} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
