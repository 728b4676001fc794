import { createStore, type StoreApi } from 'zustand/vanilla';
import { SOUND_BANKS } from '../data/soundBanks';
import {
  advanceGuessRound,
  createFirstGuessRound,
  type GuessRound,
  selectChoice,
  submitAnswer,
} from '../domain/guessGame';
import type { RandomSource } from '../domain/random';
import type { BankId } from '../domain/soundBank';
import {
  createTournament,
  endTournament,
  pickSide,
  type Side,
  type Tournament,
} from '../domain/tournament';
import type { DesignLibrary } from './designLibrary';

export const COMPARE_SLOT_COUNTS = [2, 3] as const;
export type CompareSlotCount = (typeof COMPARE_SLOT_COUNTS)[number];

/** Contrasting switches that fill the slots after the current design's. */
const DEFAULT_COMPARE_BANK_IDS: BankId[] = [
  'blue_click',
  'retro_orange',
  'purple_tactile',
];
const MAX_SLOT_COUNT = Math.max(...COMPARE_SLOT_COUNTS);

interface LabState {
  /** By slot index. A hidden third slot keeps its switch. */
  slotBankIds: BankId[];
  slotCount: CompareSlotCount;
  selectedSlotIndex: number;
  guessRound: GuessRound;
  tournament: Tournament;
}

/** The in-memory state of one visit to the Sound Lab. It outlives changes of mode. */
export interface LabStore {
  store: StoreApi<LabState>;
  setSlotCount(slotCount: CompareSlotCount): void;
  selectSlot(slotIndex: number): void;
  /** Replaces the switch in the selected slot. */
  setSlotBank(bankId: BankId): void;
  selectChoice(bankId: BankId): void;
  submitAnswer(): void;
  advanceGuessRound(): void;
  pickSide(side: Side): void;
  endTournament(): void;
  restartTournament(): void;
  /** Sets the current design's switch. A catalog design gets a user copy, which becomes the current design. */
  applySwitch(bankId: BankId): void;
}

export function createLabStore(
  library: DesignLibrary,
  random: RandomSource,
): LabStore {
  const getCurrentBankId = (): BankId =>
    library.getCurrentDesign().switchBankId;
  const drawTournament = (): Tournament =>
    createTournament(random, SOUND_BANKS, getCurrentBankId());

  const store = createStore<LabState>(() => ({
    slotBankIds: [
      ...new Set([getCurrentBankId(), ...DEFAULT_COMPARE_BANK_IDS]),
    ].slice(0, MAX_SLOT_COUNT),
    slotCount: 2,
    selectedSlotIndex: 1,
    guessRound: createFirstGuessRound(random),
    tournament: drawTournament(),
  }));

  function updateGuessRound(update: (round: GuessRound) => GuessRound): void {
    store.setState(state => ({ guessRound: update(state.guessRound) }));
  }

  function updateTournament(update: (current: Tournament) => Tournament): void {
    store.setState(state => ({ tournament: update(state.tournament) }));
  }

  return {
    store,
    setSlotCount: slotCount =>
      store.setState({ slotCount, selectedSlotIndex: slotCount - 1 }),
    selectSlot: selectedSlotIndex => store.setState({ selectedSlotIndex }),
    setSlotBank: bankId =>
      store.setState(({ slotBankIds, selectedSlotIndex }) => ({
        slotBankIds: slotBankIds.map((slotBankId, slotIndex) =>
          slotIndex === selectedSlotIndex ? bankId : slotBankId,
        ),
      })),
    selectChoice: bankId =>
      updateGuessRound(round => selectChoice(round, bankId)),
    submitAnswer: () => updateGuessRound(submitAnswer),
    advanceGuessRound: () =>
      updateGuessRound(round => advanceGuessRound(random, round)),
    pickSide: side => updateTournament(current => pickSide(current, side)),
    endTournament: () => updateTournament(endTournament),
    restartTournament: () => updateTournament(drawTournament),
    applySwitch: switchBankId => {
      const savedDesign = library.saveDesign({
        ...library.getCurrentDesign(),
        switchBankId,
      });
      if (savedDesign) {
        library.addRecent(savedDesign.id);
      }
    },
  };
}
