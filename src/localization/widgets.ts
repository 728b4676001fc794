import { formatTapsToday, formatTapsTodayUnit } from './format';

export const widgetStrings = {
  playHint: 'Tap to play',
  formatTapCaption: formatTapsTodayUnit,
  formatRefreshLabel: (tapCount: number): string =>
    `${formatTapsToday(tapCount)}. Start a 30-second refresh.`,
  formatBoardLabel: (tapCount: number, designName: string): string =>
    `${formatTapsToday(tapCount)}. Open ${designName}.`,
};
