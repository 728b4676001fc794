import type { ViewStyle } from 'react-native';
import { KEY_UNITS } from '../../domain/keyboardLayout';
import { CAP_BASE, type CapShape } from './artwork/capShape';

/** Style of the view that casts a cap's contact shadow. A taller cap casts a longer one. */
export function createCapShadowStyle(
  { heightRatio, baseRadius }: CapShape,
  keySize: number,
): ViewStyle {
  const scale = keySize / KEY_UNITS;
  const offset = (2 + 5 * heightRatio) * scale;
  const blur = (4 + 6 * heightRatio) * scale;
  return {
    position: 'absolute',
    top: keySize * 0.45,
    left: (CAP_BASE.left + 3) * scale,
    right: (CAP_BASE.left + 3) * scale,
    bottom: (KEY_UNITS - CAP_BASE.bottom + 1) * scale,
    borderRadius: baseRadius * scale,
    boxShadow: `0 ${offset}px ${blur}px ${scale}px rgba(12, 6, 26, 0.45)`,
  };
}
