import type { ReactElement } from 'react';
import { Keycap } from '../../components/keyboard/Keycap';
import { MEDAL_COLORS } from './artworkColors';

/** From left to right. */
export const PODIUM_RANKS = [2, 1, 3] as const;
export type PodiumRank = (typeof PODIUM_RANKS)[number];

const WINNER_SCALE = 1.25;

interface MedalKeycapProps {
  rank: PodiumRank;
  /** The size of the caps of ranks 2 and 3, in dp. */
  baseSize: number;
}

export function MedalKeycap({
  rank,
  baseSize,
}: MedalKeycapProps): ReactElement {
  return (
    <Keycap
      material="metal"
      color={MEDAL_COLORS[rank]}
      legend={{ type: 'letter', value: String(rank) }}
      size={rank === 1 ? baseSize * WINNER_SCALE : baseSize}
    />
  );
}
