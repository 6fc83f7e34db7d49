import type {SqlDatabase} from '@/services/SqlDatabase';

import {type Connection, createConnection} from './connection';
import {migrateDatabase} from './migrate';

// Android remounts the app when it recreates the activity, while an import from
// the previous mount may still be running. Both mounts need the same mutex.
const connectionsByDatabase = new WeakMap<SqlDatabase, Connection>();

/**
 * Holds the search and position indexes of 100,000 points. With SQLite's default
 * of 2 MB, each keystroke of a search reads a whole index from the file again.
 */
const PAGE_CACHE_SIZE_KIB = 24 * 1024;

/** Opens `database` and brings its schema up to date. */
export async function openDatabase(database: SqlDatabase): Promise<Connection> {
  await database.open();
  const connection =
    connectionsByDatabase.get(database) ?? createConnection(database);
  connectionsByDatabase.set(database, connection);
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
  await migrateDatabase(connection);
  return connection;
}
