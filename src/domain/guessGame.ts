import { drawItem, type RandomSource, shuffleItems } from './random';
import { BANK_IDS, type BankId } from './soundBank';

export const MAX_CHOICE_COUNT = 9;
const CHOICE_COUNTS = [4, 6, MAX_CHOICE_COUNT] as const;
export const STREAK_TO_ADVANCE = 3;

export interface GuessRound {
  choiceBankIds: BankId[];
  hiddenBankId: BankId;
  /** The last choice auditioned before answering. Once `isAnswered`, it is the answer. */
  selectedBankId: BankId | null;
  isAnswered: boolean;
  /** Consecutive correct answers with this number of choices, including this round's. */
  streak: number;
}

function drawChoices(
  random: RandomSource,
  bankIds: readonly BankId[],
  choiceCount: number,
): Omit<GuessRound, 'streak'> {
  const choiceBankIds = shuffleItems(random, bankIds).slice(0, choiceCount);
  return {
    choiceBankIds,
    hiddenBankId: drawItem(random, choiceBankIds),
    selectedBankId: null,
    isAnswered: false,
  };
}

export function createFirstGuessRound(random: RandomSource): GuessRound {
  return {
    ...drawChoices(random, BANK_IDS, CHOICE_COUNTS[0]),
    streak: 0,
  };
}

/** Returns the number of choices that a full streak unlocks, or undefined at MAX_CHOICE_COUNT. */
export function findNextChoiceCount(round: GuessRound): number | undefined {
  return CHOICE_COUNTS.find(count => count > round.choiceBankIds.length);
}

export function selectChoice(round: GuessRound, bankId: BankId): GuessRound {
  return round.isAnswered ? round : { ...round, selectedBankId: bankId };
}

export function isAnswerCorrect(round: GuessRound): boolean {
  return round.isAnswered && round.selectedBankId === round.hiddenBankId;
}

/** Has no effect without a selection or on an answered round. */
export function submitAnswer(round: GuessRound): GuessRound {
  if (round.isAnswered || round.selectedBankId === null) {
    return round;
  }
  const answeredRound = { ...round, isAnswered: true };
  const streak = isAnswerCorrect(answeredRound) ? round.streak + 1 : 0;
  return { ...answeredRound, streak };
}

/** Has no effect on an unanswered round. The previous hidden switch is never a choice. */
export function advanceGuessRound(
  random: RandomSource,
  round: GuessRound,
): GuessRound {
  if (!round.isAnswered) {
    return round;
  }
  const nextChoiceCount = findNextChoiceCount(round);
  const isAdvancing =
    nextChoiceCount !== undefined && round.streak >= STREAK_TO_ADVANCE;
  return {
    ...drawChoices(
      random,
      BANK_IDS.filter(bankId => bankId !== round.hiddenBankId),
      isAdvancing ? nextChoiceCount : round.choiceBankIds.length,
    ),
    streak: isAdvancing ? 0 : round.streak,
  };
}
