import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens';

export interface ScreenPadding {
  paddingLeft: number;
  paddingRight: number;
  paddingBottom: number;
}

/** The screen gutters plus the safe area. `ScreenHeader` handles the top edge. */
export function useScreenPadding(): ScreenPadding {
  const insets = useSafeAreaInsets();
  return {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
}

/** The window's width inside the screen padding. */
export function useContentWidth(): number {
  const { paddingLeft, paddingRight } = useScreenPadding();
  return useWindowDimensions().width - paddingLeft - paddingRight;
}
