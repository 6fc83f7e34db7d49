import type {Database} from 'sql.js';

import {
  MAX_SQL_PARAMETER_COUNT,
  type SqlDatabase,
  type SqlRow,
  type SqlValue,
} from '@/services/SqlDatabase';

const TYPED_STATEMENT = /^(INSERT|UPDATE|DELETE)\b/i;

/** Android binds every parameter as a string, unless the statement writes. */
export function convertParametersLikeAndroid(
  sql: string,
  parameters: SqlValue[],
): SqlValue[] {
  return TYPED_STATEMENT.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

/** Runs one statement with the parameter limit and the string binding of Android 7. */
export function executeLikeAndroid(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlRow[] {
  if (parameters.length > MAX_SQL_PARAMETER_COUNT) {
    throw new Error(`too many SQL variables: ${parameters.length}`);
  }
  const statement = database.prepare(sql);
  try {
    statement.bind(convertParametersLikeAndroid(sql, parameters));
    // `getAsObject` would decode the column names again for each row.
    const columnNames = statement.getColumnNames();
    const rows: SqlRow[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: SqlRow = {};
      columnNames.forEach((name, index) => {
        row[name] = values[index] as SqlValue;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function createSqlJsDatabase(
  openDatabase: () => Promise<Database>,
): SqlDatabase {
  let database: Database | undefined;

  return {
    async open() {
      database ??= await openDatabase();
    },
    async execute(sql, parameters) {
      if (!database) {
        throw new Error('execute() was called before open()');
      }
      return executeLikeAndroid(database, sql, parameters);
    },
  };
}
