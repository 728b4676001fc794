import {
  KEY_GRIDS,
  MAX_HEIGHT_MM,
  type Design,
  type KeyboardSize,
  type Material,
} from './design';

const TRAVEL_DP_PER_MM = 0.4;
const MIN_HAPTIC_INTENSITY = 5;
/** Gentle, so that no key sounds in one ear only. */
const PAN_PER_COLUMN = 0.15;

/** Returns how far a key moves when pressed, in dp. React Native applies the screen density. */
export function getKeyTravel(heightMm: number): number {
  return heightMm * TRAVEL_DP_PER_MM;
}

/** Returns the intensity of a press in 0..100, where 0 means no haptic. `masterVibration` is a percentage. */
export function getHapticIntensity(
  { vibration, heightMm }: Pick<Design, 'vibration' | 'heightMm'>,
  masterVibration: number,
): number {
  const intensity =
    (vibration * heightMm * masterVibration) / (MAX_HEIGHT_MM * 100);
  return intensity < MIN_HAPTIC_INTENSITY ? 0 : intensity;
}

/** Whether LED light shows through a cap of `material`, and not only around it. */
export function transmitsLight(material: Material): boolean {
  return material === 'clear' || material === 'crystal';
}

/** Returns the stereo position of a key, from -1 (left) to 1 (right). */
export function getKeyPan(size: KeyboardSize, keyIndex: number): number {
  const { columnCount } = KEY_GRIDS[size];
  return ((keyIndex % columnCount) - (columnCount - 1) / 2) * PAN_PER_COLUMN;
}
