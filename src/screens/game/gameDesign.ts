import type { KeyboardAppearance } from '../../components/keyboard/keyboardAppearance';
import type { KeyboardSize } from '../../domain/design';
import { EMPTY_LEGEND, type Legend } from '../../domain/legend';
import type { GameGrid } from '../../domain/records';
import { isNewBestScore } from '../../domain/tapGame';
import type { GamePhase } from '../../stores/gameStore';

export const LIT_CAP_COLOR = '#FFD23F';
const UNLIT_CAP_COLOR = '#4A3F8C';
const RESULT_CAP_COLORS = ['#FF6FA5', LIT_CAP_COLOR, '#4FD6C4', '#8F9BFF'];
const STAR_LEGEND: Legend = { type: 'icon', value: 'star' };
const CROWN_LEGEND: Legend = { type: 'icon', value: 'crown' };

const GRID_SIZES: Record<GameGrid, KeyboardSize> = { 2: 4, 3: 9 };
/** The keys that are lit before a round, as an illustration of the rules. */
export const EXAMPLE_LIT_KEYS: Record<GameGrid, number[]> = {
  2: [1],
  3: [2, 3],
};

export function listLitKeys(grid: GameGrid, phase: GamePhase): number[] {
  switch (phase.name) {
    case 'setup':
      return EXAMPLE_LIT_KEYS[grid];
    case 'playing':
      return phase.round.litKeyIndices;
    default:
      return [];
  }
}

/** A lit key differs in luminance and legend as well as hue. There is no LED or effect to mistake for one. */
export function createGameDesign(
  grid: GameGrid,
  litKeyIndices: readonly number[],
): KeyboardAppearance {
  const size = GRID_SIZES[grid];
  const litFlags = Array.from({ length: size }, (_, keyIndex) =>
    litKeyIndices.includes(keyIndex),
  );
  return {
    size,
    heightMm: 8,
    material: 'abs',
    caseType: 'aluminum',
    capColors: litFlags.map(isLit => (isLit ? LIT_CAP_COLOR : UNLIT_CAP_COLOR)),
    legends: litFlags.map(isLit => (isLit ? STAR_LEGEND : EMPTY_LEGEND)),
    led: { on: false, mode: 0, color: 0, brightness: 0 },
    effects: [],
    burst: null,
  };
}

/** After a round every cap is coloured, and a new best score adds crowns. */
export function createPhaseDesign(
  grid: GameGrid,
  phase: GamePhase,
): KeyboardAppearance {
  const design = createGameDesign(grid, listLitKeys(grid, phase));
  if (phase.name !== 'result') {
    return design;
  }
  const { record, previousBestScore } = phase.result;
  const legend: Legend = isNewBestScore(record.score, previousBestScore)
    ? CROWN_LEGEND
    : { type: 'icon', value: 'timer-sand' };
  return {
    ...design,
    capColors: design.capColors.map(
      (color, keyIndex) =>
        RESULT_CAP_COLORS[keyIndex % RESULT_CAP_COLORS.length] ?? color,
    ),
    legends: design.legends.map(() => legend),
  };
}
