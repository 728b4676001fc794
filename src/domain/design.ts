import { z } from 'zod';
import { timestampSchema } from './calendar';
import { createGraphemeTextSchema, legendSchema } from './legend';
import { BANK_IDS } from './soundBank';

export const KEYBOARD_SIZES = [1, 4, 9, 16, 20, 25] as const;
export type KeyboardSize = (typeof KEYBOARD_SIZES)[number];

export const MATERIALS = [
  'pbt',
  'abs',
  'ceramic',
  'metal',
  'glass',
  'crystal',
  'jelly',
  'clear',
] as const;
export type Material = (typeof MATERIALS)[number];

export const CASE_TYPES = [
  'plastic',
  'aluminum',
  'wood',
  'acrylic',
  'clear',
] as const;
export type CaseType = (typeof CASE_TYPES)[number];

/** `led.mode` is an index into this list. */
export const LED_MODES = [
  'steady',
  'breathe',
  'wave',
  'ripple',
  'sparkle',
] as const;
export type LedMode = (typeof LED_MODES)[number];

/** `led.color` is an index into this list. */
export const LED_COLORS = [
  'ice',
  'violet',
  'rose',
  'amber',
  'rainbow',
] as const;
export type LedColor = (typeof LED_COLORS)[number];

/** Press effect layers, from the cap outwards. Any combination is valid. */
export const EFFECTS = [
  'capGlow',
  'ring',
  'floatingLegend',
  'caseBounce',
  'underglow',
  'screenPulse',
] as const;
export type Effect = (typeof EFFECTS)[number];

export const BURSTS = [
  'fireworks',
  'sparks',
  'petals',
  'confetti',
  'bubbles',
  'stars',
] as const;
export type Burst = (typeof BURSTS)[number];

export const UNLOCK_THRESHOLDS = [0, 1000, 5000, 20000, 50000] as const;
export type UnlockThreshold = (typeof UNLOCK_THRESHOLDS)[number];

export const MIN_HEIGHT_MM = 1;
export const MAX_HEIGHT_MM = 12;
export const MAX_NAME_GRAPHEMES = 30;

/** Safe in a link, a storage key and a file name without escaping. */
export const idSchema = z.string().regex(/^[a-z0-9_]{1,64}$/);
export const percentSchema = z.int().min(0).max(100);
export const designNameSchema = createGraphemeTextSchema(MAX_NAME_GRAPHEMES);

export const designSchema = z
  .object({
    id: idSchema,
    name: designNameSchema,
    isCatalog: z.boolean(),
    size: z.literal(KEYBOARD_SIZES),
    switchBankId: z.enum(BANK_IDS),
    heightMm: z.number().min(MIN_HEIGHT_MM).max(MAX_HEIGHT_MM),
    material: z.enum(MATERIALS),
    caseType: z.enum(CASE_TYPES),
    capColors: z.array(z.string().regex(/^#[0-9a-fA-F]{6}$/)),
    legends: z.array(legendSchema),
    /** Null or an unknown id selects the default scene. */
    sceneId: idSchema.nullable(),
    /** A file name relative to the photo directory, whose absolute path changes between iOS updates. */
    scenePhotoUri: z
      .string()
      .regex(/^[a-z0-9_]{1,64}\.jpg$/)
      .nullable(),
    led: z.object({
      on: z.boolean(),
      mode: z
        .int()
        .min(0)
        .max(LED_MODES.length - 1),
      color: z
        .int()
        .min(0)
        .max(LED_COLORS.length - 1),
      brightness: percentSchema,
    }),
    effects: z.array(z.enum(EFFECTS)).max(EFFECTS.length),
    burst: z.enum(BURSTS).nullable(),
    vibration: percentSchema,
    unlockTaps: z.literal(UNLOCK_THRESHOLDS),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    ({ size, capColors, legends }) =>
      capColors.length === size && legends.length === size,
    { message: 'Expected capColors and legends to have `size` entries' },
  );
export type Design = z.infer<typeof designSchema>;
export type Led = Design['led'];

export interface KeyGrid {
  columnCount: number;
  rowCount: number;
}

/** Keys are indexed in row-major order. */
export const KEY_GRIDS: Record<KeyboardSize, KeyGrid> = {
  1: { columnCount: 1, rowCount: 1 },
  4: { columnCount: 2, rowCount: 2 },
  9: { columnCount: 3, rowCount: 3 },
  16: { columnCount: 4, rowCount: 4 },
  20: { columnCount: 4, rowCount: 5 },
  25: { columnCount: 5, rowCount: 5 },
};
