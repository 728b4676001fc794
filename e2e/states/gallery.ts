import { SAMPLE_DATA } from '../support/sampleData';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  catalog: app => app.launch('/gallery'),
  full: app => app.launch('/gallery', { seed: SAMPLE_DATA }),
  locked: async app => {
    await app.launch('/gallery', {
      seed: { dailyTaps: [{ date: '2027-03-01', taps: 3100 }] },
    });
    await app.tapElement('gallery-material-metal');
    await app.tapElement('gallery-card-brass_works');
  },
  'no-match': async app => {
    await app.launch('/gallery');
    await app.tapElement('gallery-size-25');
    await app.tapElement('gallery-material-glass');
    await app.getElement('gallery-no-match').waitFor();
  },
};
