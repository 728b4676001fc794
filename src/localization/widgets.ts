import { boardStrings } from './board';

export const widgetStrings = {
  playHint: 'Tap to play',
  formatTapCaption: boardStrings.formatTapUnit,
  formatRefreshLabel: (tapCount: number): string =>
    `${boardStrings.formatTapsToday(tapCount)}. Start a 30-second refresh.`,
  formatBoardLabel: (tapCount: number, designName: string): string =>
    `${boardStrings.formatTapsToday(tapCount)}. Open ${designName}.`,
};
