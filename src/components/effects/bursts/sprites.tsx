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
    backgroundImage: `linear-gradient(90deg, ${color}00 0%, ${color} 55%, ${color} 78%, ${lightenColor(color, 0.28)} 100%)`,
  });
}

/** A disc of light with a white centre. */
export function createFlashSprite(size: number, color: string): Sprite {
  return createViewSprite(size, size, {
    backgroundImage: `radial-gradient(circle closest-side at 50% 50%, #FFFFFF 0%, ${color}B3 22%, ${color}38 55%, ${color}00 100%)`,
  });
}
