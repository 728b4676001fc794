import { useWindowDimensions } from 'react-native';

const TABLET_SHORT_SIDE = 600;

export interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** A tablet, or any window in landscape: content can sit side by side. */
  isWide: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_SHORT_SIDE;
  return {
    width,
    height,
    isLandscape,
    isTablet,
    isWide: isLandscape || isTablet,
  };
}
