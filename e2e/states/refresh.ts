import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';

async function openRefresh(
  app: AppDriver,
  designId: string,
  elapsedMs: number,
) {
  await app.launch('/refresh', {
    seed: { recents: [{ designId, openedAt: '2027-03-09T09:00:00.000Z' }] },
  });
  await app.getElement('refresh-key-0').waitFor();
  await app.advanceTime(elapsedMs);
}

export const states: ScreenStates = {
  running: app => openRefresh(app, 'peach_jelly', 11_000),
  'running-dark-scene': app => openRefresh(app, 'night_drive', 5_000),
  done: async app => {
    await openRefresh(app, 'peach_jelly', 30_000);
    await app.getElement('refresh-done').waitFor();
  },
};
