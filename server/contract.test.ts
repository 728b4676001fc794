import { createFakeRanking } from '../dev/fakes/ranking';
import { MAX_GAME_SCORE, MAX_WEEKLY_TAPS } from '../src/domain/ranking';
import { createRankingClient } from '../src/services/rankingClient';
import {
  buildSubmission,
  NOW,
  PREVIOUS_WEEK,
  setUpTestServers,
  WEEK,
} from './testing/testServer';

const WEEKLY = { kind: 'weekly', week: WEEK };

function describeContract(createRanking) {
  let ranking;
  beforeEach(async () => {
    ranking = await createRanking();
  });

  async function addPlayer(name, totals) {
    const { playerId } = await ranking.createPlayer(name);
    await ranking.submitWeekly(playerId, buildSubmission(totals));
    return playerId;
  }

  async function getRows(query = WEEKLY) {
    return (await ranking.getLeaderboard(query, null)).rows;
  }

  it('gives players with the same name different ids', async () => {
    const first = await ranking.createPlayer('Ada');
    const second = await ranking.createPlayer('Ada');
    expect(first.playerId).not.toBe(second.playerId);
  });

  it('stores a name trimmed and in NFC', async () => {
    const { name } = await ranking.createPlayer('  Zoe\u0308 ');
    expect(name).toBe('Zo\u00eb');
  });

  it.each([
    ['Al', 'Use at least 3 characters.'],
    ['A'.repeat(17), 'Use 16 characters or fewer.'],
    ["Bob'); --", 'Use only letters, digits and spaces.'],
    ['Nul\u0000l', 'Use only letters, digits and spaces.'],
    [
      'Fuck you',
      'That name could offend other players. Please choose another.',
    ],
  ])(
    'rejects the name %j with a message for the user',
    async (name, message) => {
      await expect(ranking.createPlayer(name)).rejects.toMatchObject({
        code: 'name_rejected',
        message,
      });
    },
  );

  it('renames only the player whose id is given', async () => {
    const playerId = await addPlayer('Ada', { taps: 2 });
    await addPlayer('Bob', { taps: 1 });
    await ranking.renamePlayer(playerId, '山田太郎');
    expect((await getRows()).map(row => row.name)).toEqual(['山田太郎', 'Bob']);
  });

  it('keeps the old name when a rename is rejected', async () => {
    const playerId = await addPlayer('Ada');
    await expect(ranking.renamePlayer(playerId, '!')).rejects.toMatchObject({
      code: 'name_rejected',
    });
    expect(await getRows()).toMatchObject([{ name: 'Ada' }]);
  });

  it('ranks by taps, with no field other than rank, name and score', async () => {
    const playerId = await addPlayer('Ada', { taps: 5 });
    await addPlayer('Bob', { taps: 9 });
    expect(await ranking.getLeaderboard(WEEKLY, playerId)).toEqual({
      rows: [
        { rank: 1, name: 'Bob', score: 9 },
        { rank: 2, name: 'Ada', score: 5 },
      ],
      ownRow: { rank: 2, name: 'Ada', score: 5 },
    });
  });

  it('ranks the player who reached a tied score first higher', async () => {
    const playerId = await addPlayer('Ada', { taps: 1 });
    await addPlayer('Bob', { taps: 7 });
    await ranking.submitWeekly(playerId, buildSubmission({ taps: 7 }));
    const { rows, ownRow } = await ranking.getLeaderboard(WEEKLY, playerId);
    expect(rows.map(row => row.name)).toEqual(['Bob', 'Ada']);
    expect(ownRow).toEqual(rows[1]);
  });

  it('changes nothing, including tie order, when a submission is repeated', async () => {
    const playerId = await addPlayer('Ada');
    await addPlayer('Bob');
    const expectedRows = await getRows();
    await ranking.submitWeekly(playerId, buildSubmission());
    expect(await getRows()).toEqual(expectedRows);
  });

  it('ignores an older submission that arrives after a newer one', async () => {
    const playerId = await addPlayer('Ada', {
      taps: 50,
      bestScores: { 2: 30, 3: 0 },
    });
    await ranking.submitWeekly(
      playerId,
      buildSubmission({ taps: 20, bestScores: { 2: 10, 3: 0 } }),
    );
    expect(await getRows()).toMatchObject([{ score: 50 }]);
    expect(await getRows({ kind: 'game', grid: '2' })).toMatchObject([
      { score: 30 },
    ]);
  });

  it('keeps the highest of concurrent submissions', async () => {
    const playerId = await addPlayer('Ada', { taps: 1 });
    await Promise.all(
      [5, 90, 12, 70, 33].map(taps =>
        ranking.submitWeekly(playerId, buildSubmission({ taps })),
      ),
    );
    expect(await getRows()).toMatchObject([{ score: 90 }]);
  });

  it('records a late submission in the week that it names', async () => {
    await addPlayer('Ada', { week: PREVIOUS_WEEK });
    expect(await getRows()).toEqual([]);
    expect(await getRows({ kind: 'weekly', week: PREVIOUS_WEEK })).toHaveLength(
      1,
    );
  });

  it('ranks each game grid separately', async () => {
    await addPlayer('Ada', { bestScores: { 2: 60, 3: 10 } });
    await addPlayer('Bob', { bestScores: { 2: 0, 3: 40 } });
    expect(await getRows({ kind: 'game', grid: '2' })).toMatchObject([
      { name: 'Ada' },
    ]);
    expect(await getRows({ kind: 'game', grid: '3' })).toMatchObject([
      { name: 'Bob' },
      { name: 'Ada' },
    ]);
  });

  it('does not rank a player without taps', async () => {
    const playerId = await addPlayer('Ada', { taps: 0 });
    expect(await ranking.getLeaderboard(WEEKLY, playerId)).toEqual({
      rows: [],
      ownRow: null,
    });
  });

  it('returns the top 100 and the own row from outside them', async () => {
    await Promise.all(
      Array.from({ length: 104 }, (_, index) =>
        addPlayer(`Player ${index}`, { taps: 10 + index }),
      ),
    );
    const playerId = await addPlayer('Ada', { taps: 10 });
    const { rows, ownRow } = await ranking.getLeaderboard(WEEKLY, playerId);
    expect(rows).toHaveLength(100);
    expect(ownRow).toEqual({ rank: 105, name: 'Ada', score: 10 });
  });

  it.each([
    { taps: MAX_WEEKLY_TAPS + 1 },
    { taps: Number.MAX_SAFE_INTEGER },
    { bestScores: { 2: 0, 3: MAX_GAME_SCORE + 1 } },
    { week: '2027-01-18' },
    { week: '2026-01-05' },
  ])('refuses the implausible submission %j', async totals => {
    await expect(addPlayer('Ada', totals)).rejects.toMatchObject({
      code: 'submission_rejected',
    });
  });

  it('removes a deleted player from the leaderboards and keeps the others', async () => {
    const playerId = await addPlayer('Ada', { bestScores: { 2: 5, 3: 5 } });
    await addPlayer('Bob');
    await ranking.deletePlayer(playerId);
    expect(await getRows()).toMatchObject([{ rank: 1, name: 'Bob' }]);
    expect(await getRows({ kind: 'game', grid: '2' })).toEqual([]);
  });

  it.each([
    ['renamePlayer', playerId => ranking.renamePlayer(playerId, 'Eve')],
    [
      'submitWeekly',
      playerId => ranking.submitWeekly(playerId, buildSubmission()),
    ],
    ['getLeaderboard', playerId => ranking.getLeaderboard(WEEKLY, playerId)],
    ['deletePlayer', playerId => ranking.deletePlayer(playerId)],
  ])('refuses %s for a deleted player', async (_callName, sendCall) => {
    const playerId = await addPlayer('Ada');
    await ranking.deletePlayer(playerId);
    await expect(sendCall(playerId)).rejects.toMatchObject({
      code: 'unknown_player',
    });
  });
}

describe('the HTTP client with the server on PostgreSQL', () => {
  const { createTestServer } = setUpTestServers();
  describeContract(async () => {
    const server = await createTestServer();
    return createRankingClient(
      await server.listen({ host: '127.0.0.1', port: 0 }),
    );
  });
});

describe('the in-memory fake', () => {
  describeContract(() => createFakeRanking({ getDate: () => NOW }));
});
