import {
  advanceGuessRound,
  createFirstGuessRound,
  selectChoice,
  submitAnswer,
} from './guessGame';
import { createSeededRandom } from './random';

/** `answers` has one character per round: `+` for correct and `-` for wrong. */
function playRounds(answers, seed = 1) {
  const random = createSeededRandom(seed);
  let round = createFirstGuessRound(random);
  for (const answer of answers) {
    const { choiceBankIds, hiddenBankId } = round;
    const bankId = choiceBankIds.find(
      id => (id === hiddenBankId) === (answer === '+'),
    );
    round = advanceGuessRound(
      random,
      submitAnswer(selectChoice(round, bankId)),
    );
  }
  return round;
}

it.each([
  ['', 4],
  ['++', 4],
  ['+++', 6],
  ['++-+', 4],
  ['+++--', 6],
  ['+++++', 6],
  ['++++++', 9],
  ['++++++++++-', 9],
])('after "%s" offers %i distinct choices', (answers, expectedCount) => {
  expect(new Set(playRounds(answers).choiceBankIds).size).toBe(expectedCount);
});

it('keeps counting the streak at nine choices', () => {
  expect(playRounds('+'.repeat(11)).streak).toBe(5);
});

it('puts the hidden switch at every choice index', () => {
  const indices = Array.from({ length: 50 }, (_, seed) => {
    const { choiceBankIds, hiddenBankId } = playRounds('', seed);
    return choiceBankIds.indexOf(hiddenBankId);
  });
  expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
});

it('leaves the previous hidden switch out of the choices', () => {
  for (let seed = 0; seed < 50; seed++) {
    expect(playRounds('+', seed).choiceBankIds).not.toContain(
      playRounds('', seed).hiddenBankId,
    );
  }
});

it('counts an answer once', () => {
  const round = playRounds('');
  const answeredRound = submitAnswer(selectChoice(round, round.hiddenBankId));
  expect(submitAnswer(answeredRound).streak).toBe(1);
});

it('does not skip an unanswered round', () => {
  const round = playRounds('');
  expect(advanceGuessRound(createSeededRandom(2), round)).toBe(round);
});
