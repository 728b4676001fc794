import path from 'node:path';
import { Client } from 'pg';
import Postgrator from 'postgrator';
import { CONNECTION_TIMEOUT_MS } from './database';

/** An arbitrary key that every copy of the server shares. */
const MIGRATION_LOCK_KEY = 7_460_001;

/** Applies pending migrations in one transaction. Concurrent callers run one after another. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}; check DATABASE_URL`,
      { cause: error },
    );
  }
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [
      MIGRATION_LOCK_KEY,
    ]);
    await new Postgrator({
      driver: 'pg',
      migrationPattern: path.join(__dirname, 'migrations', '*.sql'),
      execQuery: sql => client.query(sql),
    }).migrate();
    await client.query('COMMIT');
  } finally {
    // Disconnecting rolls back a failed transaction and releases the lock.
    await client.end();
  }
}
