import { differenceInHours } from 'date-fns/differenceInHours';
import { isMonday } from 'date-fns/isMonday';
import { z } from 'zod';
import {
  type DateKey,
  dateKeySchema,
  getWeekStart,
  MONDAY,
  parseDateKey,
} from './calendar';
import { normalizedNameSchema } from './playerName';

export const LEADERBOARD_SIZE = 100;
/** Ten taps a second for eight hours on every day of the week. */
export const MAX_WEEKLY_TAPS = 2_000_000;
/** Twenty hits a second for the 30 seconds of a game. */
export const MAX_GAME_SCORE = 600;
/** A submission is accepted until its week's Monday is this many days old. */
export const MAX_WEEK_AGE_DAYS = 63;
/** UTC+14 starts a week 14 hours before UTC. The remainder allows for clock skew. */
const MAX_WEEK_LEAD_HOURS = 24;

/** The ranking week is Monday to Sunday in every region, identified by its Monday. */
export function getRankingWeek(date: DateKey): DateKey {
  return getWeekStart(date, MONDAY);
}

const weekSchema = dateKeySchema.refine(
  week => week >= '2000' && isMonday(parseDateKey(week)),
  'Expected a Monday in the year 2000 or later',
);
const countSchema = z.int().nonnegative();

export const nameRequestSchema = z.object({ name: normalizedNameSchema });

/** Absolute totals, never increments. A best score of 0 means that the grid has no score. */
export const weeklySubmissionSchema = z.object({
  week: weekSchema,
  taps: countSchema,
  bestScores: z.object({ 2: countSchema, 3: countSchema }),
});
export type WeeklySubmission = z.infer<typeof weeklySubmissionSchema>;

/** Returns why `submission` cannot be genuine at `now`, or null if it can. */
export function findImplausibility(
  { week, taps, bestScores }: WeeklySubmission,
  now: Date,
): string | null {
  const weekAgeHours = differenceInHours(now, `${week}T00:00:00Z`);
  if (weekAgeHours < -MAX_WEEK_LEAD_HOURS) {
    return `week ${week} has not started`;
  }
  if (weekAgeHours > MAX_WEEK_AGE_DAYS * 24) {
    return `week ${week} started more than ${MAX_WEEK_AGE_DAYS} days ago`;
  }
  if (taps > MAX_WEEKLY_TAPS) {
    return `taps ${taps} exceeds ${MAX_WEEKLY_TAPS}`;
  }
  const bestScore = Math.max(bestScores[2], bestScores[3]);
  if (bestScore > MAX_GAME_SCORE) {
    return `bestScores value ${bestScore} exceeds ${MAX_GAME_SCORE}`;
  }
  return null;
}

/** Parses a query string. Without `week`, the server uses the current week in UTC. */
export const leaderboardQuerySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weekly'), week: weekSchema.optional() }),
  z.object({ kind: z.literal('game'), grid: z.enum(['2', '3']).default('2') }),
]);
export type LeaderboardQuery =
  { kind: 'weekly'; week: DateKey } | { kind: 'game'; grid: '2' | '3' };

const leaderboardRowSchema = z.object({
  rank: z.int().positive(),
  name: z.string(),
  score: countSchema,
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

/** Ranks are unique. `ownRow` is null for an anonymous caller or a player without a score. */
export const leaderboardSchema = z.object({
  rows: z.array(leaderboardRowSchema),
  ownRow: leaderboardRowSchema.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const playerSchema = z.object({
  playerId: z.string().min(1),
  name: z.string(),
});
export type Player = z.infer<typeof playerSchema>;

/** Refusals that a retry of the same request cannot fix. */
export const refusalSchema = z.object({
  code: z.enum([
    'invalid_request',
    'name_rejected',
    'submission_rejected',
    'unknown_player',
  ]),
  message: z.string(),
});
export type RefusalCode = z.infer<typeof refusalSchema>['code'];

/** The server understood the request and refused it. */
export class RankingRefusal extends Error {
  override readonly name = 'RankingRefusal';
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isRefusal(
  error: unknown,
  code: RefusalCode,
): error is RankingRefusal {
  return error instanceof RankingRefusal && error.code === code;
}
