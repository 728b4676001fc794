import { formatQuantity } from './format';

export const boardStrings = {
  formatEdit: (name: string): string => `Edit ${name} in Studio`,
  formatTapUnit: (taps: number): string =>
    taps === 1 ? 'tap today' : 'taps today',
  formatTapsToday: (taps: number): string =>
    `${formatQuantity(taps, 'tap')} today`,
};
