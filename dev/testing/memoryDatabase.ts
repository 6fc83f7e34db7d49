import initSqlJs from 'sql.js';

import {type Connection, createConnection} from '@/database/connection';
import {migrateDatabase} from '@/database/migrate';
import type {SqlDatabase} from '@/services/SqlDatabase';

import {createSqlJsDatabase} from '../services/sqlJsDatabase';

/** `fileBytes` is an existing SQLite file to start from. */
export function createMemoryDatabase(fileBytes?: Uint8Array): SqlDatabase {
  return createSqlJsDatabase(async () => {
    const {Database} = await initSqlJs();
    return new Database(fileBytes);
  });
}

/** Opens and migrates `database`. */
export async function openTestConnection(
  database = createMemoryDatabase(),
): Promise<Connection> {
  await database.open();
  const connection = createConnection(database);
  await migrateDatabase(connection);
  return connection;
}
