import { EFFECTS, type Design } from '../../src/domain/design';
import { advanceAnimations } from '../support/animationClock';
import { TODAY, type AppDriver } from '../support/appDriver';
import { openPausedBoard } from '../support/effectsBoard';
import type { ScreenStates } from '../support/screenStates';

const TAP_INTERVAL_MS = 230;
const EVERYTHING: Partial<Design> = {
  effects: [...EFFECTS],
  burst: 'fireworks',
};

/** Taps `keyIndices` in turn, and stops the animations one interval after the last tap. */
async function tapKeys(app: AppDriver, keyIndices: number[]) {
  for (const keyIndex of keyIndices) {
    await app.tapKey(`board-key-${keyIndex}`);
    await advanceAnimations(app.page, TAP_INTERVAL_MS);
  }
}

function createTappedState(
  designId: string,
  keyIndices: number[],
  overrides?: Partial<Design>,
) {
  return async (app: AppDriver) => {
    await openPausedBoard(app, designId, overrides);
    await tapKeys(app, keyIndices);
  };
}

export const states: ScreenStates = {
  fireworks: createTappedState('night_drive', [4, 11, 9]),
  sparks: createTappedState('hot_pink', [0, 0]),
  petals: createTappedState('hanami', [13, 2, 4, 10]),
  confetti: createTappedState('gummy_bears', [3, 5, 7]),
  bubbles: createTappedState('jellyfish', [0, 1, 2, 3]),
  stars: createTappedState('stargazer', [0, 8]),
  'led-ripple': createTappedState('rainy_window', [5], {
    material: 'crystal',
    effects: [],
  }),
  'all-layers': createTappedState('northern_lights', [13, 6, 10], EVERYTHING),
  'reduced-motion': async app => {
    await openPausedBoard(app, 'northern_lights', EVERYTHING, {
      settings: { reducedMotion: true },
    });
    await tapKeys(app, [13, 6, 10]);
  },
  unlock: async app => {
    await openPausedBoard(
      app,
      'matcha_latte',
      {},
      { dailyTaps: [{ date: TODAY, taps: 999 }] },
    );
    await app.tapKey('board-key-0');
    await app.getElement('toast').waitFor();
    await advanceAnimations(app.page, 500);
  },
};
