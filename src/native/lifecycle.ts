import { AppState } from 'react-native';
import type { Lifecycle } from '../services/lifecycle';

function isAppActive(): boolean {
  // The state can be 'unknown' during launch, when the app is about to be visible.
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

export const deviceLifecycle: Lifecycle = {
  isActive: isAppActive,
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
