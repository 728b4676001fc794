export const KEYBOARD_TYPES = [
  'fullSize',
  'lowProfile',
  'vintage',
  'tactile',
  'laptop',
  'office',
] as const;
export type KeyboardType = (typeof KEYBOARD_TYPES)[number];

export const BANK_IDS = [
  'black_linear',
  'red_linear',
  'blue_click',
  'yellow_linear',
  'studio_click',
  'soft_red',
  'slim_blue',
  'slim_mechanical',
  'slim_scissor',
  'light_spring',
  'terminal_1986',
  'retro_orange',
  'buckling_spring',
  'brown_tactile',
  'purple_tactile',
  'cookie_tactile',
  'capacitive_dome',
  'studio_tactile',
  'sharp_tactile',
  'laptop_scissor',
  'laptop_butterfly',
  'office_membrane',
  'office_light',
  'office_dome',
] as const;
export type BankId = (typeof BANK_IDS)[number];

export type KeyDirection = 'press' | 'release';
