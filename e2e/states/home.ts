import { SAMPLE_DATA } from '../support/sampleData';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  empty: app => app.launch('/'),
  'empty-scrolled': async app => {
    await app.launch('/');
    await app.getElement('home-recents-empty').scrollIntoViewIfNeeded();
  },
  full: app => app.launch('/', { seed: SAMPLE_DATA }),
  'storage-full': async app => {
    await app.launch('/', { switches: { storage: 'full' } });
    await app.getElement('toast').waitFor();
  },
};
