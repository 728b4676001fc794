import type { KeyboardAppearance } from '../../components/keyboard/keyboardAppearance';
import { SWITCH_KEYCAPS } from '../../data/switchKeycaps';
import type { Material } from '../../domain/design';
import type { Legend } from '../../domain/legend';
import type { BankId } from '../../domain/soundBank';

export interface CapAppearance {
  color: string;
  material: Material;
  legend: Legend;
}

export const HIDDEN_SWITCH_CAP: CapAppearance = {
  color: '#F4F1FF',
  material: 'ceramic',
  legend: { type: 'letter', value: '?' },
};

export function getSwitchCap(bankId: BankId): CapAppearance {
  const { color, material, icon } = SWITCH_KEYCAPS[bankId];
  return { color, material, legend: { type: 'icon', value: icon } };
}

/** Every Lab key has the same height and vibration, so that only its sound differs. */
export function createLabDesign({
  color,
  material,
  legend,
}: CapAppearance): KeyboardAppearance & { vibration: number } {
  return {
    size: 1,
    heightMm: 9,
    vibration: 70,
    material,
    caseType: 'aluminum',
    capColors: [color],
    legends: [legend],
    led: { on: false, mode: 0, color: 0, brightness: 0 },
    effects: [],
    burst: null,
  };
}
