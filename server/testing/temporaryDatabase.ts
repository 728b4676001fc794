import { randomBytes } from 'node:crypto';
import { Client, type QueryResultRow } from 'pg';

const ADMIN_URL =
  process.env.TEST_DATABASE_URL || 'postgres://postgres@localhost/postgres';

export interface TemporaryDatabase {
  url: string;
  runQuery(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

async function runQuery(
  connectionString: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server at TEST_DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `thocket_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  try {
    await runQuery(ADMIN_URL, `CREATE DATABASE ${databaseName}`);
  } catch (error) {
    throw new Error(
      `Missing prerequisite: PostgreSQL at ${url.host}, with a role that can create databases. Start it or set TEST_DATABASE_URL.`,
      { cause: error },
    );
  }
  return {
    url: url.href,
    runQuery: (sql, values) => runQuery(url.href, sql, values),
    drop: async () => {
      await runQuery(ADMIN_URL, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
