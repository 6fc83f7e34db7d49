import initSqlJs from 'sql.js';

import type {Connection} from '@/database/connection';
import {openDatabase} from '@/database/openDatabase';
import type {SqlDatabase} from '@/services/SqlDatabase';

import {createSqlJsDatabase} from '../services/sqlJsDatabase';
import {createSharedLibraryDatabase} from './sharedLibraryDatabase';

/** Uses sql.js, or the shared library that SQLITE_LIBRARY names. */
export function createMemoryDatabase(): SqlDatabase {
  const libraryPath = process.env.SQLITE_LIBRARY;
  return libraryPath
    ? createSharedLibraryDatabase(libraryPath)
    : createSqlJsDatabase(async () => new (await initSqlJs()).Database());
}

export function openTestConnection(
  database = createMemoryDatabase(),
): Promise<Connection> {
  return openDatabase(database);
}
