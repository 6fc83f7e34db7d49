import {runner} from 'node-pg-migrate';
import pg from 'pg';
import type {Logger} from 'pino';

import {MIGRATIONS_DIRECTORY} from './paths';

// Their sum is below the app's 20 s timeout, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 5_000;

/** SQLSTATE for a database that does not exist. */
const INVALID_CATALOG_NAME = '3D000';

/** Connects on demand, so the server starts and recovers regardless of PostgreSQL's state. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, a dropped idle connection terminates the process.
  pool.on('error', error => {
    logger.warn({reason: error.message}, 'Idle database connection closed');
  });
  return pool;
}

/** Runs `operation` on a new connection. Closing it rolls back an open transaction. */
export async function runWithClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runWithClient(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: () => undefined,
    }),
  );
  return migrations.map(migration => migration.name);
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runWithClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME
    )) {
      throw error;
    }
    const url = new URL(databaseUrl);
    const databaseName = decodeURIComponent(url.pathname.slice(1));
    url.pathname = '/postgres';
    await runWithClient(url.href, client =>
      client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`),
    );
  }
}
