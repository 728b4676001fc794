import type { Design, Effect } from '../../domain/design';

type EffectFields = Pick<Design, 'effects' | 'burst'>;

/** These fade in place: they neither travel nor flash the screen. */
const STATIONARY_EFFECTS: readonly Effect[] = ['capGlow', 'underglow'];

export function selectVisibleEffects(
  { effects, burst }: EffectFields,
  isMotionReduced: boolean,
): EffectFields {
  return isMotionReduced
    ? {
        effects: effects.filter(effect => STATIONARY_EFFECTS.includes(effect)),
        burst: null,
      }
    : { effects, burst };
}
