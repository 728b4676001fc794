import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  placeholder: app => app.launch('/', { switches: { ads: 'placeholder' } }),
  removed: async app => {
    await app.launch('/', { switches: { entitlement: 'active' } });
    await app.getElement('ad-banner').waitFor({ state: 'hidden' });
  },
};
