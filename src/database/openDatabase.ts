import type {SqlDatabase} from '@/services/SqlDatabase';

import {type Connection, createConnection} from './connection';
import {migrateDatabase} from './migrate';

/** Opens `database` and brings its schema up to date. */
export async function openDatabase(database: SqlDatabase): Promise<Connection> {
  await database.open();
  const connection = createConnection(database);
  await migrateDatabase(connection);
  return connection;
}
