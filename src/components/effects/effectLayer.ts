import type { KeyboardLayout } from '../../domain/keyboardLayout';
import type { KeyMotion } from '../keyboard/keyMotion';
import type { Palette } from './effectColors';

export interface EffectLayerProps {
  layout: KeyboardLayout;
  motion: KeyMotion;
  palette: Palette;
  /** False while the screen is covered or the app is in the background. */
  isEnabled: boolean;
}
