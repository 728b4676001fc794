import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  empty: app => app.launch('/'),
};
