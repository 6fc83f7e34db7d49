import {Mutex} from 'async-mutex';

import type {SqlDatabase, SqlRow, SqlValue} from '@/services/SqlDatabase';

export interface SqlExecutor {
  /** `Row` is the caller's statement of the selected columns; it is not validated. */
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Connection extends SqlExecutor {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. Other
   * callers wait until then, so `operation` must use only its `transaction`.
   */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

/** Serializes access to `database`, so that no statement joins another caller's transaction. */
export function createConnection(database: SqlDatabase): Connection {
  const mutex = new Mutex();

  async function execute<Row>(sql: string, parameters: SqlValue[] = []) {
    return (await database.execute(sql.trim(), parameters)) as Row[];
  }

  return {
    execute: (sql, parameters) =>
      mutex.runExclusive(() => execute(sql, parameters)),

    runTransaction: operation =>
      mutex.runExclusive(async () => {
        await execute('BEGIN');
        try {
          const result = await operation({execute});
          await execute('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK
          // fails. The caller needs the original error.
          await execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
