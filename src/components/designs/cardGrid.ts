import { spacing } from '../../styles/tokens';

export const CARD_GAP = spacing.md;
const MIN_CARD_WIDTH = 176;
const MIN_COLUMN_COUNT = 2;

export function getColumnCount(gridWidth: number): number {
  return Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((gridWidth + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)),
  );
}

export function getCardWidth(gridWidth: number, columnCount: number): number {
  return Math.floor((gridWidth - CARD_GAP * (columnCount - 1)) / columnCount);
}
