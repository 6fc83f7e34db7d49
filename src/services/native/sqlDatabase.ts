import SQLite, {type Database} from 'react-native-sqlite-storage';

import type {SqlDatabase} from '../SqlDatabase';

// The library's promise API resolves even when the open fails, so this uses its callbacks.
export function createSqlDatabase(): SqlDatabase {
  let database: Database | undefined;

  return {
    async open() {
      database = await new Promise<Database>((resolve, reject) => {
        // On iOS, the default location is excluded from iCloud backups.
        SQLite.openDatabase(
          {name: 'sukat.db', location: 'default'},
          resolve,
          reject,
        );
      });
    },
    execute: (sql, parameters) =>
      new Promise((resolve, reject) => {
        if (!database) {
          throw new Error('execute() was called before open()');
        }
        database.executeSql(
          sql,
          parameters,
          result => resolve(result.rows.raw()),
          error => reject(new Error(error.message)),
        );
      }),
  };
}
