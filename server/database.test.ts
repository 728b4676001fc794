import { migrateDatabase } from './migrateDatabase';
import { startDatabaseProxy } from './testing/tcpProxy';
import { createTemporaryDatabase } from './testing/temporaryDatabase';
import { setUpTestServers } from './testing/testServer';

describe('an outage', () => {
  const { createTestServer, getDatabase } = setUpTestServers();
  let proxy;
  let server;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(getDatabase().url);
    server = await createTestServer({ DATABASE_URL: proxy.url });
    await server.inject('/health');
  });
  afterEach(() => proxy?.close());

  it.each(['reset', 'stall'])(
    'of kind %s gives 503 until the database returns',
    async mode => {
      const postPlayer = () =>
        server.inject({
          method: 'POST',
          url: '/players',
          body: { name: 'Ada' },
        });
      proxy.setMode(mode);
      expect((await postPlayer()).statusCode).toBe(503);
      proxy.setMode('forward');
      expect((await postPlayer()).statusCode).toBe(201);
    },
  );

  it('fails the health check', async () => {
    proxy.setMode('reset');
    expect((await server.inject('/health')).statusCode).toBe(503);
  });
});

describe('migrateDatabase', () => {
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  afterAll(() => database?.drop());

  it('applies each migration once when several servers start together', async () => {
    await Promise.all(
      Array.from({ length: 6 }, () => migrateDatabase(database.url)),
    );
    expect(
      await database.runQuery(
        'SELECT name FROM schemaversion WHERE version = 1',
      ),
    ).toEqual([{ name: 'create-ranking' }]);
  });
});
