import {randomBytes} from 'node:crypto';

import {readDatabaseUrl} from '../../src/config';
import {migrateDatabase, runWithClient} from '../../src/database';

export interface TemporaryDatabase {
  url: string;
  create: () => Promise<void>;
  drop: () => Promise<void>;
}

async function executeOnCluster(sql: string): Promise<void> {
  await runWithClient(readDatabaseUrl(), client => client.query(sql));
}

/** Names a new database in the cluster of DATABASE_URL, without creating it. */
export function defineTemporaryDatabase(): TemporaryDatabase {
  const name = `sukat_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(readDatabaseUrl());
  url.pathname = `/${name}`;
  return {
    url: url.href,
    create: () => executeOnCluster(`CREATE DATABASE ${name}`),
    drop: () =>
      executeOnCluster(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = defineTemporaryDatabase();
  await database.create();
  await migrateDatabase(database.url);
  return database;
}
