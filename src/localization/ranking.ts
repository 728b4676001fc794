import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '../domain/playerName';
import { formatCount, formatQuantity } from './format';

export type ScoreUnit = 'tap' | 'point';

const MINUTE_MS = 60_000;

export const rankingStrings = {
  unavailableTitle: 'The ranking is unavailable',
  unavailableMessage:
    'This version of Thocket has no world ranking. Your own totals and best scores are in Records.',
  openRecords: 'Open Records',

  joinTitle: 'Tap against the world',
  joinMessage: 'Optional, with no account needed.',
  disclosureTitle: 'What is sent if you join',
  disclosure: {
    name: { title: 'Your ranking name', description: 'Shown to other players' },
    taps: {
      title: 'Your weekly taps',
      description: 'One total a week, shown to others',
    },
    scores: {
      title: 'Your best game scores',
      description: 'For 2×2 and 3×3, shown to others',
    },
    playerId: {
      title: 'A random player ID',
      description: 'Proves the entry is yours, never shown',
    },
  },
  disclosureFooter: 'Nothing else is sent. Leaving deletes all of it.',
  nameLabel: 'Ranking name',
  nameHint: `${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} letters, digits or spaces`,
  suggestName: 'Suggest another name',
  join: 'Join the ranking',
  joinAgain: 'Join again',
  requestFailed:
    'Couldn’t reach the ranking. Check your connection and try again.',
  playerExpired:
    'Your entry is no longer in the ranking. Join again to put your taps and scores back.',

  leaderboardLabel: 'Leaderboard',
  leaderboards: { weekly: 'Weekly taps', grid2: 'Game 2×2', grid3: 'Game 3×3' },
  refresh: 'Refresh the ranking',
  allTimeBest: 'All-time best scores',
  formatDaysLeft: (dayCount: number): string =>
    dayCount === 1
      ? 'This week · last day'
      : `This week · ${dayCount} days left`,
  formatPastWeek: (monday: Date): string =>
    `Week of ${format(monday, 'd MMMM')}`,
  formatVacantRank: (rank: number): string => `Rank ${rank} is open`,
  you: 'You',
  formatOwnName: (name: string): string => `${name} (you)`,
  formatRow: (
    rank: number,
    name: string,
    score: number,
    unit: ScoreUnit,
  ): string =>
    `Rank ${formatCount(rank)}, ${name}, ${formatQuantity(score, unit)}`,
  leading: 'You’re in the lead',
  formatGap: (gap: number, rank: number): string =>
    `${formatCount(gap)} more for #${rank}`,
  unranked: {
    tap: 'Tap any key to get a rank',
    point: 'Play a round to get a rank',
  },

  emptyTitle: 'First place is open',
  emptyMessage: {
    tap: 'Nobody has tapped yet this week. One key press takes the lead.',
    point: 'Nobody has a score on this board yet. One round takes the lead.',
  },
  emptyAction: { tap: 'Pick a keyboard', point: 'Play the game' },
  notLoaded: 'Not loaded',
  errorTitle: 'Couldn’t load the ranking',
  errorMessage: 'Check your connection and try again.',
  offline: 'Offline. Your taps and scores will be sent when you reconnect.',
  formatOffline: (fetchedAt: Date, now: Date): string => {
    const age =
      now.getTime() - fetchedAt.getTime() < MINUTE_MS
        ? 'a moment'
        : formatDistanceStrict(fetchedAt, now);
    return `Offline. This ranking is from ${age} ago. New taps will be sent when you reconnect.`;
  },

  rename: 'Change your name',
  saveName: 'Save name',
  leave: 'Leave',
  leaveTitle: 'Leave the ranking?',
  leaveMessage:
    'Your name, taps and scores are deleted from the ranking. Your records on this device stay.',
  leaveConfirm: 'Leave and delete',
  left: 'You left the ranking and your entry was deleted.',
  deletePending:
    'You left the ranking. Your entry will be deleted as soon as you’re back online.',
};
