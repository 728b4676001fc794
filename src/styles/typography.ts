import type { TextStyle } from 'react-native';

/** One family per weight. Never combine these with `fontWeight`: Android would synthesise a second bold. */
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const typography = {
  /** Large counters and countdowns. */
  display: {
    fontFamily: fontFamilies.bold,
    fontSize: 44,
    lineHeight: 54,
    fontVariant: ['tabular-nums'],
  },
  number: {
    fontFamily: fontFamilies.bold,
    fontSize: 24,
    lineHeight: 30,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: {
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: 21,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  smallLabel: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 13,
    lineHeight: 18,
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits the growth of text that does not scroll, such as a header, so that the content keeps its room. */
export const MAX_PINNED_FONT_SCALE = 1.4;
