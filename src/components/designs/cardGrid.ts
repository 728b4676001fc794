import { spacing } from '../../styles/tokens';

export const CARD_GAP = spacing.md;
/** At the default text size. */
const PREFERRED_CARD_WIDTH = 176;
const MIN_CARD_WIDTH = 104;

/** Cards keep their preferred width, but shrink to the minimum before the grid drops to one column. */
export function getColumnCount(gridWidth: number, fontScale: number): number {
  function countCards(cardWidth: number): number {
    return Math.floor(
      (gridWidth + CARD_GAP) / (cardWidth * fontScale + CARD_GAP),
    );
  }
  return countCards(MIN_CARD_WIDTH) < 2
    ? 1
    : Math.max(2, countCards(PREFERRED_CARD_WIDTH));
}

export function getCardWidth(gridWidth: number, columnCount: number): number {
  return Math.floor((gridWidth - CARD_GAP * (columnCount - 1)) / columnCount);
}
