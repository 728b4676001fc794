import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { Design } from '../../domain/design';
import type { KeyboardLayout, Size } from '../../domain/keyboardLayout';
import { EMPTY_LEGEND } from '../../domain/legend';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { KeyboardAppearance } from '../keyboard/keyboardAppearance';
import type { KeyMotion } from '../keyboard/keyMotion';
import { BurstLayer } from './BurstLayer';
import {
  createEffectPalette,
  getCapEffectColor,
  type Palette,
} from './effectColors';
import { CaseBounce } from './press/CaseBounce';
import { KeyEffects } from './press/KeyEffects';
import { ScreenPulse } from './press/ScreenPulse';
import { Underglow } from './press/Underglow';
import { selectVisibleEffects } from './visibleEffects';

interface KeyboardEffectsProps {
  design: KeyboardAppearance;
  layout: KeyboardLayout;
  /** Size of the keyboard's container. */
  box: Size;
  motion: KeyMotion;
  /** The case and the keys. */
  children: ReactNode;
}

const NO_EFFECTS: Pick<Design, 'effects' | 'burst'> = {
  effects: [],
  burst: null,
};

function Overlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {children}
    </View>
  );
}

/** The palette keeps its identity while its colours are equal, so most edits render no particle. */
function useEffectPalette(
  design: Pick<KeyboardAppearance, 'led' | 'capColors'>,
): Palette {
  return useShallow(createEffectPalette)(design);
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
  const { led, capColors, legends, material, heightMm } = design;
  const isEnabled = useIsScreenActive();
  const visibleEffects = selectVisibleEffects(design, useReducedMotion());
  // The layers hold hundreds of views, so they mount in an interruptible render after the keys show.
  const areLayersMounted = useDeferredValue(true, false);
  const { effects, burst } = areLayersMounted ? visibleEffects : NO_EFFECTS;
  const palette = useEffectPalette({ led, capColors });
  const layerProps = { layout, motion, isEnabled };
  const keyEffectFlags = {
    hasCapGlow: effects.includes('capGlow'),
    hasRing: effects.includes('ring'),
    hasFloatingLegend: effects.includes('floatingLegend'),
  };

  return (
    <>
      <Overlay>
        {effects.includes('screenPulse') && (
          <ScreenPulse {...layerProps} palette={palette} />
        )}
      </Overlay>
      <CaseBounce
        {...layerProps}
        isEnabled={isEnabled && effects.includes('caseBounce')}
      >
        <Overlay>
          {effects.includes('underglow') && (
            <Underglow {...layerProps} palette={palette} />
          )}
        </Overlay>
        {children}
        <Overlay>
          {Object.values(keyEffectFlags).includes(true) &&
            capColors.map((capColor, keyIndex) => (
              <KeyEffects
                key={keyIndex}
                {...layerProps}
                {...keyEffectFlags}
                keyIndex={keyIndex}
                color={getCapEffectColor(capColor, palette)}
                legend={legends[keyIndex] ?? EMPTY_LEGEND}
                material={material}
                heightMm={heightMm}
              />
            ))}
        </Overlay>
      </CaseBounce>
      <Overlay>
        {burst && (
          <BurstLayer
            key={burst}
            {...layerProps}
            palette={palette}
            burst={burst}
            box={box}
          />
        )}
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
