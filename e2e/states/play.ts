import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';

async function openPlay(app: AppDriver) {
  await app.launch('/');
  await app.tapElement('home-play-link');
  await app.page.getByText('Bar 2 of 32').waitFor();
}

export const states: ScreenStates = {
  'auto-mix': openPlay,
  genre: async app => {
    await openPlay(app);
    await app.tapElement('play-genre-chip-electronic');
    await app.page.getByRole('radio', { name: /^Four on the Floor/ }).tap();
  },
  paused: async app => {
    await openPlay(app);
    await app.tapElement('play-toggle-button');
  },
  focus: async app => {
    await openPlay(app);
    await app.tapElement('play-focus-button');
  },
  'focus-paused': async app => {
    await openPlay(app);
    await app.tapElement('play-toggle-button');
    await app.tapElement('play-focus-button');
  },
  starting: async app => {
    await app.page.route(/\.wav/, () => {});
    await app.launch('/play');
  },
  failed: async app => {
    await app.page.route(/\.wav/, route => route.abort());
    await app.launch('/');
    await app.tapElement('home-play-link');
    await app.getElement('play-error-notice').waitFor();
  },
};
