import { DatabaseError, Pool, type QueryResultRow } from 'pg';

// The connection and query timeouts add up to less than the app's 8 s, so that it receives the 503.
export const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 4_000;

/**
 * SQLSTATE prefixes that describe the database's condition instead of a faulty statement:
 * connection, read-only standby, authorisation, missing database, rollback, resources,
 * object state, operator intervention and system error.
 */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|28|3D|40|53|55|57|58)/;

export class DatabaseUnavailableError extends Error {}

/** SQL text, or a named statement that each connection parses and plans only once. */
export type Statement = string | { name: string; text: string };

export interface Database {
  /** Runs one statement in its own transaction, and resolves with its rows after the commit. */
  runQuery<Row extends QueryResultRow>(
    statement: Statement,
    values?: unknown[],
  ): Promise<Row[]>;
  close(): Promise<void>;
}

function isOutage(error: unknown): boolean {
  return (
    !(error instanceof DatabaseError) ||
    OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '')
  );
}

export function openDatabase(
  connectionString: string,
  poolSize: number,
  onIdleConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // statement_timeout is enforced by PostgreSQL; this one also covers an unresponsive network.
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', onIdleConnectionError);

  return {
    async runQuery<Row extends QueryResultRow>(
      statement: Statement,
      values?: unknown[],
    ): Promise<Row[]> {
      try {
        return (await pool.query<Row>(statement, values)).rows;
      } catch (error) {
        throw isOutage(error)
          ? new DatabaseUnavailableError('PostgreSQL is unavailable', {
              cause: error,
            })
          : error;
      }
    },
    close: () => pool.end(),
  };
}
