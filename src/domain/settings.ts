import { z } from 'zod';
import { dateKeySchema } from './calendar';
import { percentSchema } from './design';
import { BANK_IDS } from './soundBank';
import { MIN_WEEKLY_GOAL } from './weeklyGoal';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const SESSION_LENGTHS_MINUTES = [5, 10, 15] as const;
export type SessionMinutes = (typeof SESSION_LENGTHS_MINUTES)[number];

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  reducedMotion: z.boolean(),
  masterVibration: percentSchema,
  volume: percentSchema,
  releaseSound: z.boolean(),
  /** The choices of the last session. A null bank selects the current design's switch. */
  sessionBankId: z.enum(BANK_IDS).nullable(),
  sessionMinutes: z.literal(SESSION_LENGTHS_MINUTES),
  weeklyGoal: z.int().min(MIN_WEEKLY_GOAL),
  /** The Monday for which `weeklyGoal` was computed. */
  weeklyGoalDate: dateKeySchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  reducedMotion: false,
  masterVibration: 100,
  volume: 100,
  releaseSound: true,
  sessionBankId: null,
  sessionMinutes: 5,
  weeklyGoal: MIN_WEEKLY_GOAL,
  weeklyGoalDate: null,
};
