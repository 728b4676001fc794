import fc from 'fast-check';
import { buildSubmission, setUpTestServers, WEEK } from './testing/testServer';

const { createTestServer, getDatabase } = setUpTestServers();
const LEADERBOARD_URL = '/leaderboard?kind=weekly';

function postPlayer(server, options = {}) {
  return server.inject({
    method: 'POST',
    url: '/players',
    body: { name: 'Ada' },
    ...options,
  });
}

async function createPlayerId(server) {
  return (await postPlayer(server)).json().playerId;
}

function putWeekly(server, playerId, body) {
  return server.inject({
    method: 'PUT',
    url: `/players/${playerId}/weekly`,
    body,
  });
}

describe('stored data', () => {
  it('stores only the hash of a 128-bit playerId', async () => {
    const playerId = await createPlayerId(await createTestServer());
    expect(playerId).toMatch(/^[0-9a-f]{32}$/);
    expect(
      await getDatabase().runQuery(
        'SELECT name FROM players WHERE id_hash = sha256($1)',
        [playerId],
      ),
    ).toEqual([{ name: 'Ada' }]);
  });

  it('keeps no row of a player who leaves while submissions are in flight', async () => {
    const server = await createTestServer();
    const playerId = await createPlayerId(server);
    const submitTaps = taps =>
      putWeekly(
        server,
        playerId,
        buildSubmission({ taps, bestScores: { 2: taps, 3: taps } }),
      );
    await submitTaps(1);
    const responses = await Promise.all([
      submitTaps(2),
      server.inject({ method: 'DELETE', url: `/players/${playerId}` }),
      submitTaps(3),
      submitTaps(4),
    ]);
    expect(responses.filter(response => response.statusCode >= 500)).toEqual(
      [],
    );
    expect(
      await getDatabase().runQuery(
        'SELECT FROM players UNION ALL SELECT FROM weekly_taps UNION ALL SELECT FROM game_scores',
      ),
    ).toEqual([]);
  });

  it("deletes a player's expired weeks on the next submission", async () => {
    let now = new Date('2026-10-06T00:00:00Z');
    const server = await createTestServer({}, () => now);
    const playerId = await createPlayerId(server);
    await putWeekly(server, playerId, buildSubmission({ week: '2026-10-05' }));
    now = new Date(WEEK);
    await putWeekly(server, playerId, buildSubmission());
    expect(
      await getDatabase().runQuery('SELECT week::text FROM weekly_taps'),
    ).toEqual([{ week: WEEK }]);
  });

  it('serves the current UTC week when the query names none', async () => {
    const server = await createTestServer();
    await putWeekly(server, await createPlayerId(server), buildSubmission());
    expect((await server.inject(LEADERBOARD_URL)).json().rows).toHaveLength(1);
  });
});

describe('invalid requests', () => {
  const headers = { 'content-type': 'application/json' };

  it.each([
    ['a rejected name', 422, { body: { name: 'A' } }],
    ['a missing body', 400, { body: undefined }],
    ['a name that is not a string', 400, { body: { name: 7 } }],
    ['truncated JSON', 400, { headers, body: '{"name":' }],
    ['a body above the limit', 413, { body: { name: 'A'.repeat(2000) } }],
    [
      'an XML body',
      415,
      { headers: { 'content-type': 'text/xml' }, body: '<a/>' },
    ],
  ])(
    'answers %s with %i and a message',
    async (_description, status, options) => {
      const response = await postPlayer(await createTestServer(), options);
      expect(response.statusCode).toBe(status);
      expect(response.json()).toEqual({
        code: expect.any(String),
        message: expect.any(String),
      });
    },
  );

  it.each([
    '/leaderboard',
    '/leaderboard?kind=monthly',
    '/leaderboard?kind=game&grid=4',
    '/leaderboard?kind=weekly&week=2027-01-12',
    '/leaderboard?kind=weekly&week=2027-02-30',
    '/leaderboard?kind=weekly&week=0000-01-03',
    '/players/%E0%A4%A',
  ])('answers GET %s with 400', async url => {
    const server = await createTestServer();
    expect((await server.inject(url)).statusCode).toBe(400);
  });

  it('answers an authorization scheme other than Bearer with 400', async () => {
    const server = await createTestServer();
    const response = await server.inject({
      url: LEADERBOARD_URL,
      headers: { authorization: 'Basic abc' },
    });
    expect(response.statusCode).toBe(400);
  });

  it('ignores the authorization header of a route that takes no token', async () => {
    const server = await createTestServer();
    const response = await server.inject({
      url: '/health',
      headers: { authorization: 'Basic abc' },
    });
    expect(response.statusCode).toBe(200);
  });

  it('never answers an arbitrary submission field with a server error', async () => {
    const server = await createTestServer({
      REQUESTS_PER_PLAYER_PER_MINUTE: '1000',
    });
    const playerId = await createPlayerId(server);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('week', 'taps', 'bestScores'),
        fc.oneof(fc.jsonValue(), fc.maxSafeInteger()),
        async (field, value) => {
          const response = await putWeekly(
            server,
            playerId,
            buildSubmission({ [field]: value }),
          );
          expect(response.statusCode).toBeLessThan(500);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('rate limits', () => {
  const ONE_REQUEST = { REQUESTS_PER_ADDRESS_PER_MINUTE: '1' };

  function getAsForwarded(server, address) {
    return server.inject({
      url: LEADERBOARD_URL,
      headers: { 'x-forwarded-for': address },
    });
  }

  it('answers an address above its limit with 429 and Retry-After', async () => {
    const server = await createTestServer(ONE_REQUEST);
    await server.inject(LEADERBOARD_URL);
    const response = await server.inject(LEADERBOARD_URL);
    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('limits joins without limiting other calls', async () => {
    const server = await createTestServer({
      JOINS_PER_ADDRESS_PER_MINUTE: '1',
    });
    await postPlayer(server);
    expect((await postPlayer(server)).statusCode).toBe(429);
    expect((await server.inject(LEADERBOARD_URL)).statusCode).toBe(200);
  });

  it('limits one player without limiting another at the same address', async () => {
    const server = await createTestServer({
      REQUESTS_PER_PLAYER_PER_MINUTE: '1',
    });
    const firstId = await createPlayerId(server);
    const secondId = await createPlayerId(server);
    await putWeekly(server, firstId, buildSubmission());
    expect(
      (await putWeekly(server, firstId, buildSubmission())).statusCode,
    ).toBe(429);
    expect(
      (await putWeekly(server, secondId, buildSubmission())).statusCode,
    ).toBe(204);
  });

  it('counts forwarded addresses separately behind a trusted proxy', async () => {
    const server = await createTestServer({
      ...ONE_REQUEST,
      TRUSTED_PROXIES: 'loopback',
    });
    await getAsForwarded(server, '192.0.2.1');
    expect((await getAsForwarded(server, '192.0.2.2')).statusCode).toBe(200);
    expect((await getAsForwarded(server, '192.0.2.1')).statusCode).toBe(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const server = await createTestServer(ONE_REQUEST);
    await getAsForwarded(server, '192.0.2.1');
    expect((await getAsForwarded(server, '192.0.2.2')).statusCode).toBe(429);
  });

  it('exempts the health check', async () => {
    const server = await createTestServer(ONE_REQUEST);
    await server.inject('/health');
    expect((await server.inject('/health')).statusCode).toBe(200);
  });
});

describe('browser origins', () => {
  const origin = 'http://localhost:8081';

  it.each([
    [{}, undefined],
    [{ ALLOWED_ORIGINS: 'http://localhost:9000' }, undefined],
    [{ ALLOWED_ORIGINS: origin }, origin],
  ])('with %j allows the origin %s', async (environment, expectedOrigin) => {
    const server = await createTestServer(environment);
    const response = await server.inject({
      url: LEADERBOARD_URL,
      headers: { origin },
    });
    expect(response.headers['access-control-allow-origin']).toBe(
      expectedOrigin,
    );
  });
});
