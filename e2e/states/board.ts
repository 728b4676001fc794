import { CATALOG } from '../../src/data/catalog';
import { TODAY } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';

const TIMESTAMP = `${TODAY}T09:00:00.000Z`;
const LEGEND_WORDS = [
  'WWWWWWWW',
  'keyboard',
  '@@@@@@@',
  'Ångström',
  'MOMENTUM',
];

function findDesign(isMatch: (design: (typeof CATALOG)[number]) => boolean) {
  const design = CATALOG.find(isMatch);
  if (!design) {
    throw new Error(`CATALOG has no design that matches ${isMatch}`);
  }
  return design;
}

export const states: ScreenStates = {
  fresh: app => app.launch('/board/night_drive'),
  'single-key': app =>
    app.launch('/board/big_escape', {
      seed: {
        dailyTaps: [{ date: TODAY, taps: 1284 }],
        favorites: [{ designId: 'big_escape', addedAt: TIMESTAMP }],
      },
    }),
  chord: async app => {
    const { id } = findDesign(
      ({ size, unlockTaps }) => size === 20 && unlockTaps === 0,
    );
    await app.launch(`/board/${id}`);
    await app.dispatchTouch('touchStart', [
      { id: 0, ...(await app.getCenter('board-key-5')) },
      { id: 1, ...(await app.getCenter('board-key-10')) },
    ]);
  },
  'long-text': app => {
    const design = findDesign(({ size }) => size === 25);
    return app.launch('/board/long_text', {
      seed: {
        dailyTaps: [{ date: TODAY, taps: 123_456 }],
        designs: [
          {
            ...design,
            id: 'long_text',
            name: 'The Longest Keyboard Name Ever',
            isCatalog: false,
            unlockTaps: 0,
            legends: design.legends.map((_, keyIndex) => ({
              type: 'word',
              value: LEGEND_WORDS[keyIndex % LEGEND_WORDS.length],
            })),
          },
        ],
      },
    });
  },
  'unlock-toast': async app => {
    await app.launch('/board/night_drive', {
      seed: { dailyTaps: [{ date: TODAY, taps: 999 }] },
    });
    await app.tapKey('board-key-0');
    await app.getElement('toast').waitFor();
  },
  locked: async app => {
    await app.launch(
      `/board/${findDesign(design => design.unlockTaps > 0).id}`,
    );
    await app.getElement('toast').waitFor();
  },
};
