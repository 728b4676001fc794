import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  screen: async app => {
    await app.launch('/');
    await app.page.evaluate(() => {
      window.thocketDev.services.ads.showBanner = () => {
        throw new Error('showBanner failed');
      };
    });
    await app.tapElement('home-records-link');
    await app.getElement('crash-screen').waitFor();
  },
};
