import { formatQuantity } from './format';

export const refreshStrings = {
  hint: 'Just tap and breathe.',
  doneTitle: 'Nicely done',
  doneMessage: 'Thirty seconds, just for you.',
  again: 'Go again',
  formatRemaining: (seconds: number): string =>
    `${formatQuantity(seconds, 'second')} left`,
};
