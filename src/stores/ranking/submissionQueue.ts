import { shallow } from 'zustand/shallow';
import { type DateKey, MONDAY } from '../../domain/calendar';
import { isRefusal, type WeeklySubmission } from '../../domain/ranking';
import { getBestScore, sumWeekTaps } from '../../domain/statistics';
import type { RankingService } from '../../services/ranking';
import type { UserStores } from '../userStores';
import type { RankingRecords } from './rankingRecords';

export type TotalsSource = Pick<UserStores, 'dailyTaps' | 'gameScores'>;

function buildSubmission(
  { dailyTaps, gameScores }: TotalsSource,
  week: DateKey,
): WeeklySubmission {
  const scores = gameScores.list();
  return {
    week,
    taps: sumWeekTaps(dailyTaps.store.getState().items, week, MONDAY),
    bestScores: {
      2: getBestScore(scores, 2) ?? 0,
      3: getBestScore(scores, 3) ?? 0,
    },
  };
}

function isSameSubmission(
  left: WeeklySubmission,
  right: WeeklySubmission | null,
): boolean {
  return (
    left.week === right?.week &&
    left.taps === right.taps &&
    shallow(left.bestScores, right.bestScores)
  );
}

/**
 * Queues the totals that changed since the previous call: first the final totals of that call's
 * week, then those of `currentWeek`. Weeks before joining are never queued.
 */
export function queueTotals(
  { queue, lastQueued }: RankingRecords,
  source: TotalsSource,
  currentWeek: DateKey,
): void {
  for (const week of new Set([
    lastQueued.get()?.week ?? currentWeek,
    currentWeek,
  ])) {
    const submission = buildSubmission(source, week);
    if (
      !isSameSubmission(submission, lastQueued.get()) &&
      queue.put(submission)
    ) {
      lastQueued.set(submission);
    }
  }
}

/** Sends the queue. Rejects, and keeps what is unsent, if the server is unavailable or the player unknown. */
export async function sendQueue(
  { queue, player }: RankingRecords,
  service: RankingService,
  playerId: string,
): Promise<void> {
  for (const submission of queue.list()) {
    if (player.get()?.playerId !== playerId) {
      return;
    }
    try {
      await service.submitWeekly(playerId, submission);
    } catch (error) {
      // A refused submission would be refused again, and must not block the others.
      if (
        !isRefusal(error, 'submission_rejected') &&
        !isRefusal(error, 'invalid_request')
      ) {
        throw error;
      }
    }
    // Newer totals may have replaced the entry during the request.
    if (queue.get(submission.week) === submission) {
      queue.remove(submission.week);
    }
  }
}
