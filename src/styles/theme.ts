import { createContext, useContext } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './colors';

/** The app provides the user's scheme. A screen drawn over a scene provides the scene's tone. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Builds the stylesheet of each scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
