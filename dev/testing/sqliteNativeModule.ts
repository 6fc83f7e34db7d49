import type {SqlDatabase, SqlValue} from '@/services/SqlDatabase';

type Callback = (value: unknown) => void;

interface BatchRequest {
  executes: {qid: number; sql: string; params: SqlValue[]}[];
}

/** Stands in for react-native-sqlite-storage's native module, with the message shapes of its Android source. */
export function createSqliteNativeModule(database: SqlDatabase) {
  return {
    open(_options: unknown, onSuccess: Callback, onError: Callback) {
      database.open().then(onSuccess, (error: Error) => onError(error.message));
    },

    async backgroundExecuteSqlBatch(
      {executes}: BatchRequest,
      onSuccess: Callback,
    ) {
      const results = [];
      for (const {qid, sql, params} of executes) {
        results.push(
          await database.execute(sql, params).then(
            rows => ({qid, type: 'success', result: rows.length ? {rows} : {}}),
            ({message}: Error) => ({qid, type: 'error', result: {message}}),
          ),
        );
      }
      onSuccess(results);
    },
  };
}
