export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const radii = { sm: 8, md: 12, lg: 16, round: 999 } as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 35, 80, 0.07)',
  raised: '0 8px 24px rgba(8, 15, 40, 0.22)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Width limit of a single column of text and controls. */
export const MAX_CONTENT_WIDTH = 720;
