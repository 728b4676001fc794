import { z } from 'zod';
import { dateKeySchema } from './calendar';
import { percentSchema } from './design';
import { MIN_WEEKLY_GOAL } from './weeklyGoal';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  reducedMotion: z.boolean(),
  masterVibration: percentSchema,
  volume: percentSchema,
  releaseSound: z.boolean(),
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
  weeklyGoal: MIN_WEEKLY_GOAL,
  weeklyGoalDate: null,
};
