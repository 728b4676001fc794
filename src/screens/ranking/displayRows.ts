import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { type DateKey, parseDateKey } from '../../domain/calendar';
import { getRankingWeek, type LeaderboardRow } from '../../domain/ranking';
import { rankingStrings, type ScoreUnit } from '../../localization/ranking';
import type {
  CachedLeaderboard,
  LeaderboardId,
} from '../../stores/ranking/rankingRecords';

export interface DisplayRow extends LeaderboardRow {
  isOwn: boolean;
  unit: ScoreUnit;
}

export function getScoreUnit(id: LeaderboardId): ScoreUnit {
  return id === 'weekly' ? 'tap' : 'point';
}

/** The own row takes `playerName`, which is newer than the cache after a rename. */
export function toDisplayRows(
  { id, rows, ownRow }: CachedLeaderboard,
  playerName: string,
): DisplayRow[] {
  return rows.map(row => {
    const isOwn = row.rank === ownRow?.rank;
    return {
      ...row,
      isOwn,
      name: isOwn ? playerName : row.name,
      unit: getScoreUnit(id),
    };
  });
}

export function formatRowLabel({
  rank,
  name,
  score,
  isOwn,
  unit,
}: DisplayRow): string {
  return rankingStrings.formatRow(
    rank,
    isOwn ? rankingStrings.formatOwnName(name) : name,
    score,
    unit,
  );
}

/** Names the period that `leaderboard` covers. */
export function formatPeriod(
  { id, week }: CachedLeaderboard,
  today: DateKey,
): string {
  if (id !== 'weekly') {
    return rankingStrings.allTimeBest;
  }
  const monday = parseDateKey(week);
  return week === getRankingWeek(today)
    ? rankingStrings.formatDaysLeft(
        7 - differenceInCalendarDays(parseDateKey(today), monday),
      )
    : rankingStrings.formatPastWeek(monday);
}

/** States what overtakes the nearest listed row above the user's. A tie does not overtake. */
export function formatNextGoal({
  id,
  rows,
  ownRow,
}: CachedLeaderboard): string {
  if (!ownRow) {
    return rankingStrings.unranked[getScoreUnit(id)];
  }
  const rowAbove = rows.findLast(row => row.rank < ownRow.rank);
  if (!rowAbove) {
    return rankingStrings.leading;
  }
  const requiredScore = rowAbove.score + 1;
  const reachedRank = 1 + rows.filter(row => row.score >= requiredScore).length;
  return rankingStrings.formatGap(requiredScore - ownRow.score, reachedRank);
}
