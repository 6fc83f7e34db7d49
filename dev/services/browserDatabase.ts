import * as indexedDb from 'idb-keyval';
import initSqlJs, {type Database} from 'sql.js';

import type {SqlDatabase, SqlValue} from '@/services/SqlDatabase';

import {applyDatabaseFault} from './databaseFault';
import {executeLikeAndroid} from './sqlJsDatabase';

type Statement = [sql: string, parameters: SqlValue[]];

const SNAPSHOT_KEY = 'snapshot';
const READ_STATEMENT = /^(SELECT|WITH|EXPLAIN|PRAGMA (\w+$|cache_size))/i;
const MAX_JOURNAL_STATEMENT_COUNT = 500;

const store = indexedDb.createStore('sukat', 'database');

/**
 * sql.js, persisted in IndexedDB. A commit resolves only once it is stored, as
 * on a phone. Exporting the whole file at each commit would be too slow, so
 * commits go to a journal, which is replayed over the last snapshot at open.
 */
export function createBrowserDatabase(): SqlDatabase {
  let database: Database;
  let journalLength = 0;
  let transaction: Statement[] | null = null;

  async function storeSnapshot() {
    const [settings] = executeLikeAndroid(database, 'PRAGMA cache_size', []);
    const snapshot = database.export();
    // `export` reopens the file, which resets the connection's settings.
    database.run(`PRAGMA cache_size = ${settings?.cache_size}`);
    // One IndexedDB transaction, so that a reload sees both changes or neither.
    await store('readwrite', objectStore => {
      objectStore.clear();
      objectStore.put(snapshot, SNAPSHOT_KEY);
      return indexedDb.promisifyRequest(objectStore.transaction);
    });
    journalLength = 0;
  }

  async function storeCommit(statements: Statement[]) {
    if (journalLength + statements.length > MAX_JOURNAL_STATEMENT_COUNT) {
      await storeSnapshot();
    } else if (statements.length > 0) {
      await indexedDb.set(journalLength, statements, store);
      journalLength += statements.length;
    }
  }

  return {
    async open() {
      const wasmUrl = new URL(
        'sql.js/dist/sql-wasm-browser.wasm',
        import.meta.url,
      );
      const sqlJs = await initSqlJs({locateFile: () => wasmUrl.href});
      database = new sqlJs.Database(
        await indexedDb.get<Uint8Array>(SNAPSHOT_KEY, store),
      );

      const commitKeys = (await indexedDb.keys(store)).filter(
        key => key !== SNAPSHOT_KEY,
      );
      const journal = (
        await indexedDb.getMany<Statement[]>(commitKeys, store)
      ).flatMap(statements => statements ?? []);
      journal.forEach(statement => executeLikeAndroid(database, ...statement));
      journalLength = journal.length;
    },

    async execute(sql, parameters) {
      await applyDatabaseFault(sql);
      const rows = executeLikeAndroid(database, sql, parameters);

      if (sql === 'BEGIN') {
        transaction = [];
      } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
        const statements = sql === 'COMMIT' ? transaction : null;
        transaction = null;
        await storeCommit(statements ?? []);
      } else if (!READ_STATEMENT.test(sql)) {
        if (transaction) {
          transaction.push([sql, parameters]);
        } else {
          await storeCommit([[sql, parameters]]);
        }
      }
      return rows;
    },
  };
}
