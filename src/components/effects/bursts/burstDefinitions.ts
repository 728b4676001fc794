import type { Burst } from '../../../domain/design';
import { bubbles } from './bubbles';
import { confetti } from './confetti';
import { fireworks } from './fireworks';
import type { BurstDefinition } from './particle';
import { petals } from './petals';
import { sparks } from './sparks';
import { stars } from './stars';

export const BURST_DEFINITIONS: Record<Burst, BurstDefinition> = {
  fireworks,
  sparks,
  petals,
  confetti,
  bubbles,
  stars,
};
