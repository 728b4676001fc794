import { createSampleData } from '../../dev/seeds';
import { type AppDriver, TODAY } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';
import { startSession } from '../support/sessionSteps';

async function launchWithHistory(app: AppDriver) {
  await app.launch('/session', { seed: createSampleData(TODAY) });
}

async function playForSeconds(app: AppDriver, seconds: number) {
  await launchWithHistory(app);
  await startSession(app);
  await app.advanceTime(seconds * 1000);
}

export const states: ScreenStates = {
  empty: app => app.launch('/session'),
  setup: launchWithHistory,
  playing: app => playForSeconds(app, 100),
  paused: async app => {
    await playForSeconds(app, 100);
    await app.tapElement('session-pause-button');
  },
  'sound-failed': async app => {
    await app.page.route(/\.wav/, route => route.abort());
    await app.launch('/session');
    await app.tapElement('session-start-button');
    await app.getElement('session-failure-notice').waitFor();
  },
  'leave-dialog': async app => {
    await playForSeconds(app, 100);
    await app.tapElement('header-back-button');
    await app.getElement('session-leave-dialog').waitFor();
  },
  completed: async app => {
    await playForSeconds(app, 300);
    await app.getElement('session-done-button').waitFor();
  },
  'ended-early': async app => {
    await playForSeconds(app, 130);
    await app.tapElement('session-stop-button');
  },
  'too-short': async app => {
    await playForSeconds(app, 10);
    await app.tapElement('session-stop-button');
  },
  'save-failed': async app => {
    await playForSeconds(app, 0);
    await app.setSwitches({ storage: 'full' });
    await app.advanceTime(300_000);
    await app.getElement('session-retry-button').waitFor();
  },
};
