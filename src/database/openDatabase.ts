import type {SqlDatabase} from '@/services/SqlDatabase';

import {type Connection, createConnection} from './connection';
import {migrateDatabase} from './migrate';

// Android remounts the app when it recreates the activity, while an import from
// the previous mount may still be running. Both mounts need the same mutex.
const connectionsByDatabase = new WeakMap<SqlDatabase, Connection>();

/** Opens `database` and brings its schema up to date. */
export async function openDatabase(database: SqlDatabase): Promise<Connection> {
  await database.open();
  const connection =
    connectionsByDatabase.get(database) ?? createConnection(database);
  connectionsByDatabase.set(database, connection);
  await migrateDatabase(connection);
  return connection;
}
