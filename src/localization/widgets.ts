import { formatQuantity } from './format';

export const widgetStrings = {
  playHint: 'Tap to play',
  formatTapCaption: (tapCount: number): string =>
    tapCount === 1 ? 'tap today' : 'taps today',
  formatRefreshLabel: (tapCount: number): string =>
    `${formatQuantity(tapCount, 'tap')} today. Start a 30-second refresh.`,
  formatBoardLabel: (tapCount: number, designName: string): string =>
    `${formatQuantity(tapCount, 'tap')} today. Open ${designName}.`,
};
