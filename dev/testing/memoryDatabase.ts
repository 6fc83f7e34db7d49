import initSqlJs from 'sql.js';

import type {Connection} from '@/database/connection';
import {openDatabase} from '@/database/openDatabase';
import type {SqlDatabase} from '@/services/SqlDatabase';

import {createSqlJsDatabase} from '../services/sqlJsDatabase';

/** `fileBytes` is an existing SQLite file to start from. */
export function createMemoryDatabase(fileBytes?: Uint8Array): SqlDatabase {
  return createSqlJsDatabase(async () => {
    const {Database} = await initSqlJs();
    return new Database(fileBytes);
  });
}

export function openTestConnection(
  database = createMemoryDatabase(),
): Promise<Connection> {
  return openDatabase(database);
}
