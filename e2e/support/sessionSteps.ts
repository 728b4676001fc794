import type { AppDriver } from './appDriver';

/** Starts a session from the setup view and waits for its first keystroke. */
export async function startSession(app: AppDriver): Promise<void> {
  await app.tapElement('session-start-button');
  await app.getElement('session-typed-text').waitFor();
}
