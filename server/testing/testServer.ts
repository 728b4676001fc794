import type { FastifyInstance } from 'fastify';
import { parseConfig } from '../config';
import { createServer } from '../createServer';
import { migrateDatabase } from '../migrateDatabase';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from './temporaryDatabase';

/** A Wednesday in `WEEK`. */
export const NOW = new Date('2027-01-13T12:00:00Z');
export const WEEK = '2027-01-11';
export const PREVIOUS_WEEK = '2027-01-04';

export function buildSubmission(overrides = {}) {
  return { week: WEEK, taps: 100, bestScores: { 2: 0, 3: 0 }, ...overrides };
}

/** Gives the calling suite one database, emptied before each test, and closes its servers. */
export function setUpTestServers() {
  let database: TemporaryDatabase;
  const servers: FastifyInstance[] = [];

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await migrateDatabase(database.url);
  });
  beforeEach(() => database?.runQuery('DELETE FROM players'));
  afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));
  afterAll(() => database?.drop());

  return {
    getDatabase: () => database,
    async createTestServer(environment = {}, getDate = () => NOW) {
      const config = parseConfig({
        DATABASE_URL: database.url,
        LOG_LEVEL: 'silent',
        ...environment,
      });
      const server = await createServer(config, getDate);
      servers.push(server);
      return server;
    },
  };
}
