import { formatCount, formatQuantity } from './format';

function formatMinutes(minutes: number): string {
  return `${formatCount(minutes)} min`;
}

export const sessionStrings = {
  // No-break spaces keep the last words together when the line wraps.
  tagline: 'Typing to drift\u00A0off\u00A0to',
  introduction:
    'It keeps playing with your screen locked, then gently fades away.',
  length: 'Length',
  switchHint: 'Tap one to hear it.',
  start: 'Start',
  totalMinutes: 'Listened',
  streak: 'Streak',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'End session',
  paused: 'Paused',
  notificationTitle: 'Typing session',
  leaveTitle: 'End this session?',
  leaveMessage:
    'The whole minutes you’ve listened to are kept. Only a finished session adds to your streak.',
  completedTitle: 'Session complete',
  endedTitle: 'Session ended',
  tooShortMessage: 'That was under a minute, so it wasn’t counted.',
  saveFailed:
    'Couldn’t save this session. Free up some space on your phone and try again.',
  newSession: 'New session',
  formatMinutes,
  formatStreak: (dayCount: number): string => formatQuantity(dayCount, 'day'),
  formatCountdown: (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
  formatRemainingTime: (seconds: number): string =>
    `${formatQuantity(Math.floor(seconds / 60), 'minute')} ${formatQuantity(seconds % 60, 'second')} left`,
  formatCompletedMessage: (minutes: number): string =>
    `You listened for ${formatQuantity(minutes, 'minute')}. Rest well.`,
  formatEndedMessage: (minutes: number): string =>
    `You listened for ${formatQuantity(minutes, 'minute')}. Finish a session to add to your streak.`,
};
