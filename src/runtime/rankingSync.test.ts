import { flushPromises } from '../../testing/flushPromises';
import { launchRuntime } from '../../testing/testRuntime';
import { createTestServices } from '../../testing/testServices';
import { MAX_WEEKLY_TAPS } from '../domain/ranking';
import { rankingStrings } from '../localization/ranking';
import { RANKING_TIMEOUT_MS } from '../services/ranking';
import { deleteAllData } from './deleteAllData';
import { startRankingSync } from './rankingSync';

const WEEK = '2027-03-08';
const NEXT_WEEK = '2027-03-15';

let services;
let switches;
let server;
let runtime;

async function launchApp() {
  runtime = launchRuntime(services, startRankingSync);
  await flushPromises();
}

async function setSwitches(values) {
  switches.setState(values);
  await flushPromises();
}

async function joinRanking() {
  await runtime.ranking.joinRanking('Ada');
  await runtime.ranking.refreshLeaderboard('weekly');
}

async function getServerScores(query = { kind: 'weekly', week: WEEK }) {
  return (await server.getLeaderboard(query, null)).rows.map(row => row.score);
}

const getServerNames = () =>
  Object.values(server.data.players).map(player => player.name);

beforeEach(async () => {
  ({ services, switches } = createTestServices({
    dailyTaps: [
      { date: '2027-03-07', taps: 500 },
      { date: '2027-03-08', taps: 10 },
    ],
    gameScores: [
      { id: 'a', grid: 3, score: 41, playedAt: '2027-03-01T10:00:00.000Z' },
    ],
  }));
  server = services.ranking;
  switches.setState({ rankingRivals: 'none' });
  await launchApp();
});

describe('before joining', () => {
  it('sends no request on any trigger', async () => {
    runtime.tapCounter.addTap();
    await setSwitches({ appState: 'background', network: 'offline' });
    await setSwitches({ appState: 'foreground', network: 'online' });
    await runtime.ranking.refreshLeaderboard('weekly');
    deleteAllData(runtime);
    await launchApp();
    expect(server.calls).toEqual([]);
  });
});

describe('submissions', () => {
  beforeEach(joinRanking);

  it('counts the taps from Monday and omits the weeks before joining', async () => {
    expect(await getServerScores()).toEqual([10]);
    expect(
      await getServerScores({ kind: 'weekly', week: '2027-03-01' }),
    ).toEqual([]);
  });

  it('includes the best game scores', async () => {
    expect(await getServerScores({ kind: 'game', grid: '3' })).toEqual([41]);
  });

  it('sends unflushed taps when the app enters the background', async () => {
    runtime.tapCounter.addTap();
    await setSwitches({ appState: 'background' });
    expect(await getServerScores()).toEqual([11]);
  });

  it('does not repeat unchanged totals', async () => {
    await launchApp();
    expect(server.calls.filter(call => call === 'submitWeekly')).toHaveLength(
      1,
    );
  });

  it('retries when the connection returns', async () => {
    await setSwitches({ network: 'offline' });
    runtime.tapCounter.addTap();
    await runtime.ranking.sendPendingWrites();
    await setSwitches({ network: 'online' });
    expect(await getServerScores()).toEqual([11]);
  });

  it('retries a timed-out submission at the next launch', async () => {
    await setSwitches({ rankingServer: 'timeout' });
    runtime.tapCounter.addTap();
    runtime.ranking.sendPendingWrites();
    await jest.advanceTimersByTimeAsync(RANKING_TIMEOUT_MS);
    await setSwitches({ rankingServer: 'available' });
    await launchApp();
    expect(await getServerScores()).toEqual([11]);
  });

  it('credits offline taps to their own weeks after a week rollover', async () => {
    await setSwitches({ network: 'offline' });
    runtime.tapCounter.addTap();
    services.clock.setDate(new Date(`${NEXT_WEEK}T09:00:00`));
    runtime.tapCounter.addTap();
    await setSwitches({ network: 'online' });
    expect(await getServerScores()).toEqual([11]);
    expect(await getServerScores({ kind: 'weekly', week: NEXT_WEEK })).toEqual([
      1,
    ]);
  });

  it('keeps totals that were queued while an older submission was in flight', async () => {
    runtime.tapCounter.addTap();
    const olderRequest = runtime.ranking.sendPendingWrites();
    switches.setState({ network: 'offline' });
    runtime.tapCounter.addTap();
    await Promise.all([olderRequest, runtime.ranking.sendPendingWrites()]);
    await setSwitches({ network: 'online' });
    expect(await getServerScores()).toEqual([12]);
  });

  it('drops a refused submission and stays online', async () => {
    runtime.dailyTaps.put({ date: WEEK, taps: MAX_WEEKLY_TAPS + 1 });
    await runtime.ranking.refreshLeaderboard('weekly');
    expect(runtime.ranking.queue.list()).toEqual([]);
    expect(runtime.ranking.requestStatus.getState().isOffline).toBe(false);
  });
});

describe('the leaderboard', () => {
  beforeEach(joinRanking);

  it('is offline after one timeout, even with a queued submission', async () => {
    await setSwitches({ rankingServer: 'timeout' });
    runtime.tapCounter.addTap();
    runtime.ranking.refreshLeaderboard('weekly');
    await jest.advanceTimersByTimeAsync(RANKING_TIMEOUT_MS);
    expect(runtime.ranking.requestStatus.getState().isOffline).toBe(true);
  });

  it('ignores the timeout of a request that a newer one replaced', async () => {
    await setSwitches({ rankingServer: 'timeout' });
    runtime.ranking.refreshLeaderboard('weekly');
    await flushPromises();
    await setSwitches({ rankingServer: 'available' });
    await runtime.ranking.refreshLeaderboard('grid2');
    await jest.advanceTimersByTimeAsync(RANKING_TIMEOUT_MS);
    expect(runtime.ranking.requestStatus.getState().isOffline).toBe(false);
  });

  it('is not cached when it arrives after leaving', async () => {
    const request = runtime.ranking.refreshLeaderboard('grid2');
    runtime.ranking.leaveRanking();
    await request;
    expect(runtime.ranking.cache.list()).toEqual([]);
  });

  it('resubmits the totals when an expired player joins again', async () => {
    await setSwitches({ rankingServer: 'erased' });
    await runtime.ranking.refreshLeaderboard('weekly');
    expect(runtime.ranking.player.get()).toBeNull();
    await joinRanking();
    expect(await getServerScores()).toEqual([10]);
  });
});

describe('a join in progress', () => {
  it('is replaced by a second join', async () => {
    await Promise.all(['Ada', 'Bob'].map(runtime.ranking.joinRanking));
    expect(getServerNames()).toEqual(['Bob']);
  });

  it('is undone by delete all', async () => {
    const request = runtime.ranking.joinRanking('Ada');
    deleteAllData(runtime);
    await request;
    expect(runtime.ranking.player.get()).toBeNull();
    expect(getServerNames()).toEqual([]);
  });
});

describe('on a full disk', () => {
  it('deletes the player on the server after delete all', async () => {
    await joinRanking();
    await setSwitches({ storage: 'full' });
    deleteAllData(runtime);
    await flushPromises();
    expect(getServerNames()).toEqual([]);
  });

  it('leaves no player on the server after a failed join', async () => {
    await setSwitches({ storage: 'full' });
    await runtime.ranking.joinRanking('Ada');
    expect(getServerNames()).toEqual([]);
  });

  it('keeps the server’s name after a failed rename', async () => {
    await joinRanking();
    await setSwitches({ storage: 'full' });
    await runtime.ranking.renamePlayer('Bob');
    expect(getServerNames()).toEqual(['Ada']);
  });
});

describe('leaving', () => {
  beforeEach(joinRanking);

  it('treats a player that the server has already deleted as deleted', async () => {
    await setSwitches({ rankingServer: 'erased' });
    runtime.ranking.leaveRanking();
    await runtime.ranking.sendPendingWrites();
    expect(runtime.ranking.pendingDelete.get()).toBeNull();
  });

  it('deletes the previous player before joining again', async () => {
    runtime.ranking.leaveRanking();
    await runtime.ranking.joinRanking('Bob');
    expect(getServerNames()).toEqual(['Bob']);
  });

  it('stays joined when the pending delete cannot be stored', async () => {
    await setSwitches({ storage: 'full' });
    runtime.ranking.leaveRanking();
    expect(runtime.ranking.player.get()).toMatchObject({ name: 'Ada' });
  });
});

describe('delete all', () => {
  beforeEach(joinRanking);

  async function deleteAllOffline() {
    await setSwitches({ network: 'offline' });
    deleteAllData(runtime);
    await flushPromises();
  }

  const listRankingKeys = () => runtime.database.listKeys('ranking/');

  it('deletes the player on the server and every ranking record', async () => {
    deleteAllData(runtime);
    await flushPromises();
    expect(getServerNames()).toEqual([]);
    expect(listRankingKeys()).toEqual([]);
  });

  it('keeps only the pending delete when offline, and tells the user', async () => {
    await deleteAllOffline();
    expect(listRankingKeys()).toEqual(['ranking/pendingDelete']);
    expect(runtime.toasts.store.getState().message).toBe(
      rankingStrings.deletePending,
    );
  });

  it('sends the pending delete after a second delete all and a restart', async () => {
    await deleteAllOffline();
    await deleteAllOffline();
    await launchApp();
    await setSwitches({ network: 'online' });
    expect(getServerNames()).toEqual([]);
  });
});
