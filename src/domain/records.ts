import { z } from 'zod';
import { dateKeySchema, timestampSchema } from './calendar';
import { idSchema } from './design';

export const MAX_RECENT_COUNT = 10;

export const favoriteSchema = z.object({
  designId: idSchema,
  addedAt: timestampSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const recentSchema = z.object({
  designId: idSchema,
  openedAt: timestampSchema,
});
export type Recent = z.infer<typeof recentSchema>;

export const dailyTapsSchema = z.object({
  date: dateKeySchema,
  taps: z.int32().min(0),
});
export type DailyTaps = z.infer<typeof dailyTapsSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  startedAt: timestampSchema,
  /** The local date of the last counted minute. A later time zone change does not move it. */
  date: dateKeySchema,
  minutes: z.int().min(1).max(15),
  completed: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const GAME_GRIDS = [2, 3] as const;
export type GameGrid = (typeof GAME_GRIDS)[number];

export const gameScoreSchema = z.object({
  id: idSchema,
  grid: z.literal(GAME_GRIDS),
  score: z.int32().min(0),
  playedAt: timestampSchema,
});
export type GameScore = z.infer<typeof gameScoreSchema>;
