import { colord } from 'colord';
import type { ViewStyle } from 'react-native';
import { getKeyCenter, type KeyboardLayout } from '../../domain/keyboardLayout';
import { getLedColor } from './ledColor';

/** Diameter of one LED's glow, in key sizes. */
const GLOW_SIZE_RATIO = 1.6;

/** Maps `brightness`, 0 to 100, to an opacity. The curve keeps middle values from looking unlit. */
export function getLedOpacity(brightness: number): number {
  return (brightness / 100) ** 0.6;
}

/**
 * Style of the view that draws the LED under `keyIndex` at full brightness.
 * An opaque cap hides all of it but the halo. The hot spot lies under the
 * cap's front wall, away from the legend.
 */
export function createLedGlowStyle(
  layout: KeyboardLayout,
  keyIndex: number,
  colorIndex: number,
): ViewStyle {
  const color = getLedColor(colorIndex, keyIndex, layout.columnCount);
  // The lighter ring falls on the cap's walls and the gaps, the only place where an opaque cap shows light.
  const coreColor = colord(color).lighten(0.14).toHex();
  const { x, y } = getKeyCenter(layout, keyIndex);
  const size = layout.keySize * GLOW_SIZE_RATIO;
  return {
    position: 'absolute',
    left: x - size / 2,
    top: y - size / 2,
    width: size,
    height: size,
    backgroundImage:
      `radial-gradient(ellipse ${size * 0.3}px ${size * 0.15}px at 50% 69%, #FFFFFFF2 0%, #FFFFFF00 100%), ` +
      `radial-gradient(circle closest-side at 50% 50%, ${color} 20%, ${coreColor} 52%, ${color}F2 66%, ${color}4D 82%, ${color}00 100%)`,
  };
}
