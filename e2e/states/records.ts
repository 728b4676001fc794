import { SAMPLE_DATA } from '../support/sampleData';
import { TODAY } from '../support/today';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  empty: app => app.launch('/records'),
  full: app => app.launch('/records', { seed: SAMPLE_DATA }),
  'all-unlocked': app =>
    app.launch('/records', {
      seed: { dailyTaps: [{ date: TODAY, taps: 123_456 }] },
    }),
  'thirty-days': async app => {
    await app.launch('/records', { seed: SAMPLE_DATA });
    await app.tapElement('records-range-30');
    await app.tapElement('records-chart');
  },
  'next-unlock': async app => {
    await app.launch('/records', { seed: SAMPLE_DATA });
    await app.getElement('records-unlock-card').scrollIntoViewIfNeeded();
  },
};
