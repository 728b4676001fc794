import fc from 'fast-check';
import { createSeededRandom, drawIndex } from './random';
import { MAX_GAME_SCORE } from './ranking';
import { GAME_GRIDS } from './records';
import { createGameRound, isNewBestScore, scoreKeyPress } from './tapGame';

const random = createSeededRandom(1);
const LIT_KEY = 0;
const UNLIT_KEY = 1;

const createRound = score => ({
  ...createGameRound(random, 2),
  litKeyIndices: [LIT_KEY],
  score,
});

it.each([
  ['adds 1 for a hit', 5, LIT_KEY, 6],
  ['subtracts 1 for a miss', 5, UNLIT_KEY, 4],
  ['never scores below 0', 0, UNLIT_KEY, 0],
  ['never exceeds the ranking limit', MAX_GAME_SCORE, LIT_KEY, MAX_GAME_SCORE],
])('%s', (_, score, keyIndex, expectedScore) => {
  const round = scoreKeyPress(random, createRound(score), keyIndex);
  expect(round.score).toBe(expectedScore);
});

it('keeps the lit key after a miss', () => {
  const round = scoreKeyPress(random, createRound(0), UNLIT_KEY);
  expect(round.litKeyIndices).toEqual([LIT_KEY]);
});

describe.each(GAME_GRIDS)('on grid %i', grid => {
  it('keeps a constant number of keys lit, never the one just pressed', () => {
    const keyIndices = fc.array(fc.nat(grid * grid - 1));
    const property = fc.property(keyIndices, pressedKeyIndices => {
      let round = createGameRound(random, grid);
      const litKeyCount = round.litKeyIndices.length;
      for (const keyIndex of pressedKeyIndices) {
        round = scoreKeyPress(random, round, keyIndex);
        expect(new Set(round.litKeyIndices).size).toBe(litKeyCount);
        expect(round.litKeyIndices).not.toContain(keyIndex);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('does not reward random presses', () => {
    let round = createGameRound(random, grid);
    for (let pressCount = 0; pressCount < 600; pressCount++) {
      round = scoreKeyPress(random, round, drawIndex(random, grid * grid));
    }
    expect(round.score).toBeLessThan(10);
  });
});

it.each([
  [1, null, true],
  [0, null, false],
  [40, 40, false],
  [41, 40, true],
])('isNewBestScore(%p, %p) is %p', (score, previousBestScore, expected) => {
  expect(isNewBestScore(score, previousBestScore)).toBe(expected);
});
