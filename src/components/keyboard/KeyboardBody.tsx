import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { KeyboardLayout, Size } from '../../domain/keyboardLayout';
import { EMPTY_LEGEND } from '../../domain/legend';
import type { TrackedPointer } from '../../domain/pointerTracker';
import { keyboardStrings } from '../../localization/keyboard';
import { KeyboardEffects } from '../effects/KeyboardEffects';
import { LedLayer } from '../effects/led/LedLayer';
import { createCapShape } from './artwork/capShape';
import { createCapTopStyle, Key } from './Key';
import type { KeyboardAppearance } from './keyboardAppearance';
import { KeyboardCase } from './KeyboardCase';
import { KeyCell } from './KeyCell';
import type { KeyMotion } from './keyMotion';
import { useKeyInput, type KeyCallbacks } from './useKeyInput';

export interface KeyOverlayGeometry {
  /** Side of the overlay's square parent, in dp. */
  keySize: number;
  /** Makes a view cover exactly the cap's top face. */
  capTopStyle: ViewStyle;
}

export interface KeyboardOptions extends KeyCallbacks {
  design: KeyboardAppearance;
  /** Prefix of the test ids `<area>-keyboard` and `<area>-key-<index>`. */
  testArea: string;
  /** When false, the keys ignore touches and are hidden from screen readers. The default is true. */
  isInteractive?: boolean;
  /** The result is drawn over the cap and moves with it. Return null for a key without an overlay. */
  renderKeyOverlay?: (
    keyIndex: number,
    geometry: KeyOverlayGeometry,
  ) => ReactNode;
  /** Extends a key's screen-reader label, for example with the state that its overlay shows. */
  formatKeyLabel?: (keyIndex: number, defaultLabel: string) => string;
}

interface KeyboardBodyProps extends KeyboardOptions {
  /** Size of the keyboard's container. */
  box: Size;
  layout: KeyboardLayout;
  motion: KeyMotion;
  pointers: SharedValue<TrackedPointer[]>;
}

/** The layers of a measured keyboard, back to front: case, backlighting, keys. */
export function KeyboardBody({
  design,
  box,
  testArea,
  isInteractive = true,
  renderKeyOverlay,
  formatKeyLabel,
  ...inputOptions
}: KeyboardBodyProps): ReactElement {
  const { layout, motion } = inputOptions;
  const { material, heightMm } = design;
  const { keySize, width, height } = layout;
  const { gesture, activateKey } = useKeyInput({
    ...inputOptions,
    isEnabled: isInteractive,
    testID: `${testArea}-keyboard-gesture`,
  });
  const overlayGeometry = {
    keySize,
    capTopStyle: createCapTopStyle(createCapShape(material, heightMm), keySize),
  };

  function renderKey(color: string, keyIndex: number): ReactNode {
    const progress = motion.keyProgress[keyIndex];
    const legend = design.legends[keyIndex] ?? EMPTY_LEGEND;
    const label = keyboardStrings.formatKeyLabel(keyIndex + 1, legend);
    return (
      progress && (
        <KeyCell
          key={keyIndex}
          layout={layout}
          keyIndex={keyIndex}
          label={formatKeyLabel?.(keyIndex, label) ?? label}
          testID={`${testArea}-key-${keyIndex}`}
          onActivate={isInteractive ? activateKey : undefined}
        >
          <Key
            size={keySize}
            color={color}
            material={material}
            heightMm={heightMm}
            legend={legend}
            progress={progress}
          >
            {renderKeyOverlay?.(keyIndex, overlayGeometry)}
          </Key>
        </KeyCell>
      )
    );
  }

  // The gesture's view is outside the effects, so a bouncing case never shifts the hit test.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width, height }}>
        <KeyboardEffects
          design={design}
          layout={layout}
          box={box}
          motion={motion}
        >
          <KeyboardCase
            caseType={design.caseType}
            size={design.size}
            width={width}
          />
          <LedLayer led={design.led} layout={layout} motion={motion} />
          {design.capColors.map(renderKey)}
        </KeyboardEffects>
      </View>
    </GestureDetector>
  );
}
