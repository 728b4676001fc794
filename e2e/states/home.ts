import { SAMPLE_DATA } from '../support/sampleData';
import { TODAY } from '../support/today';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  empty: app => app.launch('/'),
  'empty-scrolled': async app => {
    await app.launch('/');
    await app.getElement('home-recents-empty').scrollIntoViewIfNeeded();
  },
  full: app => app.launch('/', { seed: SAMPLE_DATA }),
  'goal-reached': app =>
    app.launch('/', { seed: { dailyTaps: [{ date: TODAY, taps: 123_456 }] } }),
  'storage-full': async app => {
    await app.launch('/', { switches: { storage: 'full' } });
    await app.getElement('toast').waitFor();
  },
};
