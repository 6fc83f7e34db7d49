import koffi from 'koffi';

import type {SqlDatabase, SqlRow, SqlValue} from '@/services/SqlDatabase';

import {convertParametersLikeAndroid} from '../services/sqlJsDatabase';

// Constants of sqlite3.h.
const SQLITE_OK = 0;
const SQLITE_ROW = 100;
const SQLITE_TEXT = 3;
const SQLITE_NULL = 5;
const SQLITE_TRANSIENT = -1;

function loadSqlite(libraryPath: string) {
  const library = koffi.load(libraryPath);
  return {
    open: library.func('int sqlite3_open(str, _Out_ void**)'),
    getErrorMessage: library.func('str sqlite3_errmsg(void*)'),
    prepare: library.func(
      'int sqlite3_prepare_v2(void*, str, int, _Out_ void**, void*)',
    ),
    bindDouble: library.func('int sqlite3_bind_double(void*, int, double)'),
    bindText: library.func(
      'int sqlite3_bind_text(void*, int, str, int, intptr_t)',
    ),
    step: library.func('int sqlite3_step(void*)'),
    finalize: library.func('int sqlite3_finalize(void*)'),
    getColumnCount: library.func('int sqlite3_column_count(void*)'),
    getColumnName: library.func('str sqlite3_column_name(void*, int)'),
    getColumnType: library.func('int sqlite3_column_type(void*, int)'),
    getDouble: library.func('double sqlite3_column_double(void*, int)'),
    getText: library.func('str sqlite3_column_text(void*, int)'),
  };
}

/** An in-memory database on the SQLite build at `libraryPath`, for testing against an old version. */
export function createSharedLibraryDatabase(libraryPath: string): SqlDatabase {
  const sqlite = loadSqlite(libraryPath);
  // koffi writes an output pointer to the first element of an array.
  const databasePointer = [null];

  function checkResult(resultCode: number): void {
    if (resultCode !== SQLITE_OK) {
      throw new Error(sqlite.getErrorMessage(databasePointer[0]));
    }
  }

  function readValue(statement: unknown, columnIndex: number): SqlValue {
    const type = sqlite.getColumnType(statement, columnIndex);
    return type === SQLITE_TEXT || type === SQLITE_NULL
      ? sqlite.getText(statement, columnIndex)
      : sqlite.getDouble(statement, columnIndex);
  }

  function readRow(statement: unknown): SqlRow {
    const row: SqlRow = {};
    for (let index = 0; index < sqlite.getColumnCount(statement); index++) {
      row[sqlite.getColumnName(statement, index)] = readValue(statement, index);
    }
    return row;
  }

  return {
    async open() {
      if (!databasePointer[0]) {
        checkResult(sqlite.open(':memory:', databasePointer));
      }
    },

    async execute(sql, parameters) {
      const statementPointer = [null];
      checkResult(
        sqlite.prepare(databasePointer[0], sql, -1, statementPointer, null),
      );
      const [statement] = statementPointer;

      // A null text pointer binds NULL.
      convertParametersLikeAndroid(sql, parameters).forEach((value, index) =>
        checkResult(
          typeof value === 'number'
            ? sqlite.bindDouble(statement, index + 1, value)
            : sqlite.bindText(
                statement,
                index + 1,
                value,
                -1,
                SQLITE_TRANSIENT,
              ),
        ),
      );

      const rows: SqlRow[] = [];
      while (sqlite.step(statement) === SQLITE_ROW) {
        rows.push(readRow(statement));
      }
      // finalize() returns the error of a failed step.
      checkResult(sqlite.finalize(statement));
      return rows;
    },
  };
}
