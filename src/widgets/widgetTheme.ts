import type { HexColor } from 'react-native-android-widget';
import type { Size } from '../domain/keyboardLayout';
import { COLORS, type ColorScheme } from '../styles/colors';

/** The short side, in dp, at which `scale` is 1. */
const REFERENCE_SIDE = 160;
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.4;

const CASE_COLORS: Record<ColorScheme, HexColor> = {
  light: '#DDE4EE',
  dark: '#55628C',
};

export interface WidgetTheme {
  background: HexColor;
  backgroundTint: HexColor;
  text: HexColor;
  secondaryText: HexColor;
  keyboardCase: HexColor;
  /** Multiplies every length, because launchers size their cells differently. */
  scale: number;
}

export function createWidgetTheme(
  scheme: ColorScheme,
  { width, height }: Size,
): WidgetTheme {
  const { card, primaryFill, text, secondaryText } = COLORS[scheme];
  const sideRatio = Math.min(width, height) / REFERENCE_SIDE;
  return {
    background: card as HexColor,
    backgroundTint: primaryFill as HexColor,
    text: text as HexColor,
    secondaryText: secondaryText as HexColor,
    keyboardCase: CASE_COLORS[scheme],
    scale: Math.min(Math.max(sideRatio, MIN_SCALE), MAX_SCALE),
  };
}
