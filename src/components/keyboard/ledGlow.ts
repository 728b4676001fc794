import type { ViewStyle } from 'react-native';
import { getKeyCenter, type KeyboardLayout } from '../../domain/keyboardLayout';
import { getLedColor } from './ledColor';

/** Diameter of one LED's glow, in key sizes. */
const GLOW_SIZE_RATIO = 1.6;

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
      `radial-gradient(circle closest-side at 50% 50%, ${color} 0%, ${color} 50%, ${color}66 74%, ${color}00 100%)`,
  };
}
