import {v4 as createUuid} from 'uuid';

import type {PointRecord} from '@/domain/dataset';

import type {Connection, SqlExecutor} from './connection';
import {
  type ImportOptions,
  insertImportedPoints,
  reconcilePoints,
} from './pointWrites';

export interface ImportedFile {
  id: string;
  name: string;
  pointCount: number;
  /** ISO 8601 timestamp of the latest import. */
  importedAt: string;
}

export interface PointFile {
  name: string;
  points: readonly PointRecord[];
  /** Drops the points stored earlier under `name`. By default they are kept. */
  isReplacement?: boolean;
}

/** Most recently imported first. */
export function listImportedFiles(
  executor: SqlExecutor,
): Promise<ImportedFile[]> {
  return executor.execute<ImportedFile>(
    `SELECT id, name, imported_at AS importedAt, pointCount
     FROM imported_files
     JOIN (
       SELECT file_id, count(*) AS pointCount FROM imported_file_points GROUP BY file_id
     ) ON file_id = id
     ORDER BY imported_at DESC`,
  );
}

/** Stores `file` in one transaction. A point that is already stored is not duplicated. */
export function importPointFile(
  connection: Connection,
  {name, points, isReplacement = false}: PointFile,
  options: ImportOptions = {},
): Promise<void> {
  return connection.runTransaction(async transaction => {
    const [storedFile] = await transaction.execute<{id: string}>(
      'SELECT id FROM imported_files WHERE name = ?',
      [name],
    );
    // Under a new ID, the earlier points have no file and are reconciled away.
    const fileId = storedFile && !isReplacement ? storedFile.id : createUuid();
    await transaction.execute('DELETE FROM imported_files WHERE name = ?', [
      name,
    ]);
    await transaction.execute(
      'INSERT INTO imported_files (id, name, imported_at) VALUES (?, ?, ?)',
      [fileId, name, new Date().toISOString()],
    );
    await insertImportedPoints(transaction, fileId, points, options);
    await reconcilePoints(transaction);
  });
}

/** Keeps each point that the dataset or another file also has. */
export function removeImportedFile(
  connection: Connection,
  fileId: string,
): Promise<void> {
  return connection.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM imported_files WHERE id = ?', [
      fileId,
    ]);
    await reconcilePoints(transaction);
  });
}
