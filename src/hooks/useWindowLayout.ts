import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;
const TALL_WINDOW_HEIGHT = 1100;
const LARGE_FONT_SCALE = 1.5;

export interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A tablet, or any window in landscape: content can sit side by side. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** A large tablet in portrait. */
  isTall: boolean;
  /** The system text size, where 1 is the default. */
  fontScale: number;
  /** Text needs the full width, so rows of text stack. */
  isLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    isWide: isLandscape || isTablet,
    isShort: isLandscape && !isTablet,
    isTall: height >= TALL_WINDOW_HEIGHT,
    fontScale,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
