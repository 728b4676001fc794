import { getSoundBank, SOUND_BANKS } from '../data/soundBanks';
import { createSeededRandom } from './random';
import { BANK_IDS, KEYBOARD_TYPES } from './soundBank';
import { createTournament, endTournament, pickSide } from './tournament';

function drawTournament(firstBankId = 'blue_click', seed = 1) {
  return createTournament(createSeededRandom(seed), SOUND_BANKS, firstBankId);
}

function listChallengers(firstBankId, seed) {
  const { pair, queuedBankIds } = drawTournament(firstBankId, seed);
  return [pair.b, ...queuedBankIds];
}

const playRounds = sides => [...sides].reduce(pickSide, drawTournament());

it('draws eight distinct challengers other than the first switch', () => {
  BANK_IDS.forEach((firstBankId, seed) => {
    const bankIds = [firstBankId, ...listChallengers(firstBankId, seed)];
    expect(new Set(bankIds).size).toBe(9);
  });
});

it('covers every keyboard type in the first six rounds', () => {
  BANK_IDS.forEach((firstBankId, seed) => {
    const keyboardTypes = listChallengers(firstBankId, seed)
      .slice(0, KEYBOARD_TYPES.length)
      .map(bankId => getSoundBank(bankId).keyboardType);
    expect(new Set(keyboardTypes)).toEqual(new Set(KEYBOARD_TYPES));
  });
});

it('keeps the picked switch on its side and replaces the other', () => {
  const { pair, queuedBankIds } = drawTournament();
  expect(playRounds('b').pair).toEqual({ a: queuedBankIds[0], b: pair.b });
});

it('has no winner after seven rounds', () => {
  expect(playRounds('aaaaaaa').winnerId).toBeNull();
});

it('makes the eighth pick the winner', () => {
  expect(playRounds('aaaaaaab').winnerId).toBe(playRounds('aaaaaaa').pair.b);
});

it('ignores a pick after the end', () => {
  expect(playRounds('aaaaaaaab')).toEqual(playRounds('aaaaaaaa'));
});

it('ends early with the latest pick', () => {
  expect(endTournament(playRounds('ab')).winnerId).toBe(playRounds('a').pair.b);
});
