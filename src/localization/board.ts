import { formatTapsToday, formatTapsTodayUnit } from './format';

export const boardStrings = {
  formatEdit: (name: string): string => `Edit ${name} in Studio`,
  formatTapUnit: formatTapsTodayUnit,
  formatTapsToday,
};
