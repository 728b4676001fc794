import type { Led } from '../../../domain/design';
import type { KeyboardLayout } from '../../../domain/keyboardLayout';

export interface AnimatedLedProps {
  led: Led;
  layout: KeyboardLayout;
  /** False while the screen is covered or the app is in the background. */
  isEnabled: boolean;
}
