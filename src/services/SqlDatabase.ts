export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** SQLITE_MAX_VARIABLE_NUMBER of SQLite 3.9, the version in Android 7. */
export const MAX_SQL_PARAMETER_COUNT = 999;

/** One SQLite connection. It does no locking: use it through `Connection`. */
export interface SqlDatabase {
  /** Rejects when the file cannot be opened. May be called again after a failure. */
  open(): Promise<void>;
  /**
   * Runs one statement. Android binds parameters as strings (null as `''`)
   * unless `sql` starts with INSERT, UPDATE or DELETE.
   */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}
