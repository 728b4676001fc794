import type { HexColor } from 'react-native-android-widget';
import type { Size } from '../domain/keyboardLayout';
import { COLORS, type ColorScheme } from '../styles/colors';
import { fontFamilies } from '../styles/typography';

/** The short side, in dp, at which `scale` is 1. */
export const REFERENCE_SIDE = 160;
const MIN_SCALE = 0.75;
const MAX_SCALE = 1.4;

// scripts/icons/widgetPreviews.ts uses these too. Run `npm run icons` after a change.
export const CARD_PADDING = 14;
export const CARD_RADIUS = 22;
export const KEYBOARD_WIDTH = 128;
/** The refresh key's side as a share of the widget's height. */
export const KEY_HEIGHT_RATIO = 0.37;

export const TEXT_VARIANTS = {
  counter: { fontSize: 28, fontFamily: fontFamilies.bold, color: 'text' },
  title: { fontSize: 17, fontFamily: fontFamilies.bold, color: 'text' },
  label: { fontSize: 14, fontFamily: fontFamilies.bold, color: 'text' },
  caption: {
    fontSize: 13,
    fontFamily: fontFamilies.semiBold,
    color: 'secondaryText',
  },
} as const;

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
