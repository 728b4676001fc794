import {
  joinRanking,
  leaveRanking,
  seedTaps,
  submitJoinForm,
  submitRenameForm,
} from '../support/ranking';
import type { ScreenStates } from '../support/screenStates';

export const states: ScreenStates = {
  join: app => app.launch('/ranking'),
  'join-offline': async app => {
    await app.launch('/ranking', { switches: { network: 'offline' } });
    await submitJoinForm(app);
    await app.getElement('ranking-request-notice').waitFor();
    await app.getElement('ranking-join-button').scrollIntoViewIfNeeded();
  },
  weekly: app => joinRanking(app, seedTaps(40_000)),
  leading: app => joinRanking(app, seedTaps(61_204)),
  'outside-top-100': app => joinRanking(app, seedTaps(240)),
  game: async app => {
    await joinRanking(app);
    await app.tapElement('ranking-leaderboard-segment-grid3');
    await app.page.getByText('All-time best').waitFor();
  },
  empty: app => joinRanking(app, { switches: { rankingRivals: 'none' } }),
  loading: async app => {
    await joinRanking(app);
    await app.setSwitches({ rankingServer: 'timeout' });
    await app.tapElement('ranking-leaderboard-segment-grid2');
    await app.getElement('ranking-loading-state').waitFor();
  },
  offline: async app => {
    await joinRanking(app, seedTaps(3_400));
    await app.advanceTime(25 * 60_000);
    await app.setSwitches({ network: 'offline' });
    await app.getElement('ranking-offline-banner').waitFor();
  },
  error: async app => {
    await joinRanking(app);
    await app.setSwitches({ network: 'offline' });
    await app.tapElement('ranking-leaderboard-segment-grid2');
    await app.getElement('ranking-error-state').waitFor();
  },
  'rename-rejected': async app => {
    await joinRanking(app, seedTaps(3_400));
    await submitRenameForm(app, 'Ada!');
    await app.page.getByText('Use only letters').waitFor();
  },
  'leave-dialog': async app => {
    await joinRanking(app, seedTaps(3_400));
    await app.tapElement('ranking-leave-button');
    await app.getElement('ranking-leave-dialog').waitFor();
  },
  'delete-pending': async app => {
    await joinRanking(app);
    await app.setSwitches({ network: 'offline' });
    await leaveRanking(app);
    await app.getElement('ranking-pending-notice').waitFor();
  },
  expired: async app => {
    await joinRanking(app);
    await app.setSwitches({ rankingServer: 'erased' });
    await app.tapElement('ranking-refresh-button');
    await app.getElement('ranking-expired-notice').waitFor();
  },
  unavailable: app =>
    app.launch('/ranking', { switches: { rankingServer: 'unconfigured' } }),
};
