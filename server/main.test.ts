import { once } from 'node:events';
import http from 'node:http';
import { toDateKey } from '../src/domain/calendar';
import { getRankingWeek } from '../src/domain/ranking';
import { createRankingClient } from '../src/services/rankingClient';
import { startServerProcess } from './testing/serverProcess';
import { startDatabaseProxy } from './testing/tcpProxy';
import { buildSubmission, setUpTestServers } from './testing/testServer';

const { getDatabase } = setUpTestServers();
const week = getRankingWeek(toDateKey(new Date()));
const servers = [];

async function startServer() {
  const server = await startServerProcess({ DATABASE_URL: getDatabase().url });
  servers.push(server);
  return { ...server, client: createRankingClient(server.url) };
}

afterEach(() =>
  Promise.all(servers.splice(0).map(server => server.stop('SIGKILL'))),
);

it('exits and names DATABASE_URL when it is not set', async () => {
  await expect(startServerProcess({})).rejects.toThrow(
    /code 1.*postgres:\/\/.*DATABASE_URL/s,
  );
});

it('exits and names the address when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(getDatabase().url);
  proxy.setMode('reset');
  await expect(
    startServerProcess({ DATABASE_URL: proxy.url }).finally(proxy.close),
  ).rejects.toThrow(/code 1.*Cannot connect to PostgreSQL at 127\.0\.0\.1/);
});

it('listens on loopback by default', async () => {
  expect(new URL((await startServer()).url).hostname).toBe('127.0.0.1');
});

it('serves an acknowledged write from another copy after SIGKILL', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const { playerId } = await first.client.createPlayer('Ada');
  await first.client.submitWeekly(
    playerId,
    buildSubmission({ week, taps: 42 }),
  );
  await first.stop('SIGKILL');
  const { ownRow } = await second.client.getLeaderboard(
    { kind: 'weekly', week },
    playerId,
  );
  expect(ownRow).toEqual({ rank: 1, name: 'Ada', score: 42 });
});

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const server = await startServer();
  const request = http.request(`${server.url}/players`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    agent: new http.Agent({ keepAlive: true }),
  });
  await once(request, 'continue');
  const exitCode = server.stop('SIGTERM');
  while (!server.getLog().includes('Shutting down')) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  const [response] = await once(request.end('{"name":"Ada"}'), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

it('logs JSON lines without the playerId, also for invalid URLs', async () => {
  const server = await startServer();
  const { playerId } = await server.client.createPlayer('Ada');
  await server.client.renamePlayer(playerId, 'Bob');
  await server.client.getLeaderboard({ kind: 'weekly', week }, playerId);
  for (const suffix of ['', '/unknown', '%E0%A4%A', 'a'.repeat(200)]) {
    await fetch(`${server.url}/players/${playerId}${suffix}`, {
      method: 'PUT',
    });
  }
  await server.stop();
  const entries = server
    .getLog()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(entries.map(entry => entry.req)).toContainEqual({
    method: 'PATCH',
    url: '/players/:playerId',
  });
  expect(server.getLog()).not.toContain(playerId);
});
