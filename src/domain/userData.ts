import { z } from 'zod';
import { designSchema } from './design';
import {
  dailyTapsSchema,
  favoriteSchema,
  gameScoreSchema,
  recentSchema,
  sessionSchema,
} from './records';
import { settingsSchema } from './settings';

export const userDesignSchema = designSchema.refine(
  design => !design.isCatalog && design.unlockTaps === 0,
  { message: 'Expected a user design: isCatalog false and unlockTaps 0' },
);

/** Everything that belongs to the user and can move to another device. */
export const userDataSchema = z.object({
  settings: settingsSchema,
  designs: z.array(userDesignSchema),
  favorites: z.array(favoriteSchema),
  recents: z.array(recentSchema),
  dailyTaps: z.array(dailyTapsSchema),
  sessions: z.array(sessionSchema),
  gameScores: z.array(gameScoreSchema),
});
export type UserData = z.infer<typeof userDataSchema>;
