import { View, type ViewStyle } from 'react-native';
import { lightenColor } from '../effectColors';
import type { Sprite } from './particle';

export function createViewSprite(
  width: number,
  height: number,
  style: ViewStyle,
): Sprite {
  return {
    width,
    height,
    element: <View style={[{ width, height }, style]} />,
  };
}

/** A streak that points along the x-axis, with a bright head and a fading tail. */
export function createStreakSprite(
  length: number,
  thickness: number,
  color: string,
): Sprite {
  return createViewSprite(length, thickness, {
    borderRadius: thickness / 2,
    backgroundImage: `linear-gradient(90deg, ${color}00 0%, ${color} 50%, ${lightenColor(color, 0.1)} 75%, ${lightenColor(color, 0.34)} 100%)`,
  });
}

/** A disc of light with a white centre. */
export function createFlashSprite(size: number, color: string): Sprite {
  return createViewSprite(size, size, {
    backgroundImage: `radial-gradient(circle closest-side at 50% 50%, #FFFFFF 0%, ${lightenColor(color, 0.2)} 12%, ${color}A6 30%, ${color}33 62%, ${color}00 100%)`,
  });
}
