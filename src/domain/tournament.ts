import { type RandomSource, shuffleItems } from './random';
import { type BankId, KEYBOARD_TYPES, type KeyboardType } from './soundBank';

export const MAX_ROUND_COUNT = 8;

export const SIDES = ['a', 'b'] as const;
export type Side = (typeof SIDES)[number];

/** The A/B rounds. A round's winner keeps its side, and the next challenger replaces the loser. */
export interface Tournament {
  pair: Record<Side, BankId>;
  /** The challengers that have not entered yet. */
  queuedBankIds: BankId[];
  /** By round index. */
  roundWinnerIds: BankId[];
  /** Null until the tournament ends. */
  winnerId: BankId | null;
}

interface Candidate {
  id: BankId;
  keyboardType: KeyboardType;
}

/** Orders `banks` at random, with every keyboard type appearing once before any appears again. */
function interleaveByType(
  random: RandomSource,
  banks: readonly Candidate[],
): BankId[] {
  return shuffleItems(random, KEYBOARD_TYPES)
    .flatMap(keyboardType =>
      shuffleItems(
        random,
        banks.filter(bank => bank.keyboardType === keyboardType),
      ).map(({ id }, indexInType) => ({ id, indexInType })),
    )
    .sort((left, right) => left.indexInType - right.indexInType)
    .map(({ id }) => id);
}

export function createTournament(
  random: RandomSource,
  banks: readonly Candidate[],
  firstBankId: BankId,
): Tournament {
  const [challengerId, ...queuedBankIds] = interleaveByType(
    random,
    banks.filter(bank => bank.id !== firstBankId),
  ).slice(0, MAX_ROUND_COUNT);
  if (challengerId === undefined) {
    throw new RangeError(`createTournament: banks has only ${firstBankId}`);
  }
  return {
    pair: { a: firstBankId, b: challengerId },
    queuedBankIds,
    roundWinnerIds: [],
    winnerId: null,
  };
}

/** Has no effect on a tournament that has ended. */
export function pickSide(tournament: Tournament, side: Side): Tournament {
  if (tournament.winnerId !== null) {
    return tournament;
  }
  const pickedId = tournament.pair[side];
  const roundWinnerIds = [...tournament.roundWinnerIds, pickedId];
  const [challengerId, ...queuedBankIds] = tournament.queuedBankIds;
  if (challengerId === undefined) {
    return { ...tournament, roundWinnerIds, winnerId: pickedId };
  }
  return {
    pair: { a: challengerId, b: challengerId, [side]: pickedId },
    queuedBankIds,
    roundWinnerIds,
    winnerId: null,
  };
}

/** Makes the latest round's winner the overall winner. Has no effect before the first pick. */
export function endTournament(tournament: Tournament): Tournament {
  return { ...tournament, winnerId: tournament.roundWinnerIds.at(-1) ?? null };
}
