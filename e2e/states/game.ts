import { createSampleData } from '../../dev/seeds';
import { type AppDriver, TODAY } from '../support/appDriver';
import { finishRound, hitLitKeys, startRound } from '../support/gameSteps';
import type { ScreenStates } from '../support/screenStates';

async function launchWithScores(app: AppDriver) {
  await app.launch('/game', { seed: createSampleData(TODAY) });
}

async function playRound(app: AppDriver) {
  await launchWithScores(app);
  await startRound(app, 3);
  await hitLitKeys(app, 3);
}

export const states: ScreenStates = {
  empty: app => app.launch('/game'),
  'count-in': async app => {
    await launchWithScores(app);
    await app.tapElement('game-start-button');
  },
  playing: playRound,
  abandoned: async app => {
    await playRound(app);
    await app.tapElement('game-stop-button');
  },
  result: async app => {
    await playRound(app);
    await finishRound(app);
  },
  'new-best': async app => {
    await app.launch('/game');
    await startRound(app, 2);
    await hitLitKeys(app, 12);
    await finishRound(app);
  },
  'save-failed': async app => {
    await playRound(app);
    await app.setSwitches({ storage: 'full' });
    await finishRound(app);
  },
};
