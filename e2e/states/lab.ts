import type { AppDriver } from '../support/appDriver';
import {
  answerCorrectly,
  answerWrongly,
  openLab,
  pickSides,
  winGuessRounds,
} from '../support/labSteps';
import type { ScreenStates } from '../support/screenStates';

async function openWinner(app: AppDriver) {
  await openLab(app, 'ab');
  await pickSides(app, 'abb');
  await app.tapElement('lab-finish-button');
}

export const states: ScreenStates = {
  compare: app => openLab(app, 'compare'),
  'compare-three': async app => {
    await openLab(app, 'compare');
    await app.tapElement('lab-slot-count-option-3');
  },
  guess: app => openLab(app, 'guess'),
  'guess-muted': app =>
    openLab(app, 'guess', { seed: { settings: { volume: 0 } } }),
  'guess-six-correct': async app => {
    await openLab(app, 'guess');
    await winGuessRounds(app, 3);
    await answerCorrectly(app);
  },
  'guess-nine-wrong': async app => {
    await openLab(app, 'guess');
    await winGuessRounds(app, 6);
    await answerWrongly(app);
  },
  'ab-round': async app => {
    await openLab(app, 'ab');
    await pickSides(app, 'abba');
  },
  'ab-winner': openWinner,
  'ab-applied': async app => {
    await openWinner(app);
    await app.tapElement('lab-apply-button');
  },
};
