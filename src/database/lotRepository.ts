import {copyLot} from '@/domain/lot/traverse';
import type {Lot} from '@/domain/lot/types';

import type {Connection, SqlExecutor} from './connection';
import {deleteLotDraft} from './lotDraftRepository';
import {type SavedLot, insertLot, selectLots} from './lotRows';

export type {SavedLot};

async function deleteLotRows(
  transaction: SqlExecutor,
  lotId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM courses WHERE lot_id = ?', [lotId]);
  await transaction.execute('DELETE FROM lots WHERE id = ?', [lotId]);
  await deleteLotDraft(transaction, lotId);
}

/** Most recently saved first. */
export function listLots(connection: Connection): Promise<SavedLot[]> {
  return connection.runTransaction(transaction => selectLots(transaction));
}

export async function getLot(
  connection: Connection,
  lotId: string,
): Promise<Lot | null> {
  const [savedLot] = await connection.runTransaction(transaction =>
    selectLots(transaction, lotId),
  );
  return savedLot?.lot ?? null;
}

/** Writes the lot and its courses and deletes its draft, in one transaction. */
export function saveLot(
  connection: Connection,
  lot: Lot,
  savedAt = new Date(),
): Promise<void> {
  return connection.runTransaction(async transaction => {
    const [previous] = await transaction.execute<{created_at: string}>(
      'SELECT created_at FROM lots WHERE id = ?',
      [lot.id],
    );
    const updatedAt = savedAt.toISOString();
    await deleteLotRows(transaction, lot.id);
    await insertLot(transaction, lot, {
      createdAt: previous?.created_at ?? updatedAt,
      updatedAt,
    });
  });
}

/** Saves and returns a copy of the lot as last saved. */
export async function duplicateLot(
  connection: Connection,
  lotId: string,
): Promise<Lot> {
  const lot = await getLot(connection, lotId);
  if (!lot) {
    throw new Error(`No lot has the ID ${lotId}`);
  }
  const copy = copyLot(lot);
  await saveLot(connection, copy);
  return copy;
}

/** Also deletes the lot's draft. */
export function deleteLot(
  connection: Connection,
  lotId: string,
): Promise<void> {
  return connection.runTransaction(transaction =>
    deleteLotRows(transaction, lotId),
  );
}
