import type { Legend } from '../domain/legend';

export const keyboardStrings = {
  formatKeyLabel: (keyNumber: number, { type, value }: Legend): string => {
    if (type === 'none') {
      return `Key ${keyNumber}`;
    }
    const legendName = type === 'icon' ? value.replaceAll('-', ' ') : value;
    return `Key ${keyNumber}, ${legendName}`;
  },
};
