import {
  type EditorState,
  type LotDraft,
  hasUnsavedChanges,
} from '@/domain/lot/editing';
import type {Lot} from '@/domain/lot/types';

import type {SqlExecutor} from './connection';
import {parseJsonColumn, serializeJsonColumn} from './jsonColumn';

export interface StoredLotDraft extends LotDraft {
  /** ISO 8601 timestamp. */
  updatedAt: string;
}

interface DraftRow {
  lot: string;
  pending_course: string | null;
  updated_at: string;
}

function mapDraftRow(row: DraftRow): StoredLotDraft {
  return {
    lot: JSON.parse(row.lot) as Lot,
    pendingCourse: parseJsonColumn(row.pending_course),
    updatedAt: row.updated_at,
  };
}

/** Most recently edited first. */
export async function listLotDrafts(
  executor: SqlExecutor,
): Promise<StoredLotDraft[]> {
  const rows = await executor.execute<DraftRow>(
    'SELECT * FROM lot_drafts ORDER BY updated_at DESC',
  );
  return rows.map(mapDraftRow);
}

export async function getLotDraft(
  executor: SqlExecutor,
  lotId: string,
): Promise<StoredLotDraft | null> {
  const [row] = await executor.execute<DraftRow>(
    'SELECT * FROM lot_drafts WHERE lot_id = ?',
    [lotId],
  );
  return row ? mapDraftRow(row) : null;
}

export async function saveLotDraft(
  executor: SqlExecutor,
  {lot, pendingCourse}: LotDraft,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO lot_drafts (lot_id, lot, pending_course, updated_at) VALUES (?, ?, ?, ?)',
    [
      lot.id,
      JSON.stringify(lot),
      serializeJsonColumn(pendingCourse),
      new Date().toISOString(),
    ],
  );
}

/** Updates a stored draft whose lot is unchanged, without sending its courses over the bridge. */
async function savePendingCourse(
  executor: SqlExecutor,
  {lot, pendingCourse}: LotDraft,
): Promise<void> {
  await executor.execute(
    'UPDATE lot_drafts SET pending_course = ?, updated_at = ? WHERE lot_id = ?',
    [serializeJsonColumn(pendingCourse), new Date().toISOString(), lot.id],
  );
}

export async function deleteLotDraft(
  executor: SqlExecutor,
  lotId: string,
): Promise<void> {
  await executor.execute('DELETE FROM lot_drafts WHERE lot_id = ?', [lotId]);
}

/**
 * Returns a function that stores each state of one editor as its draft, or
 * deletes the draft when nothing is unsaved. `onError` receives only the first
 * of consecutive failures.
 */
export function createLotDraftWriter(
  executor: SqlExecutor,
  onError: (error: unknown) => void,
) {
  let storedState: EditorState | null = null;
  let isFailing = false;

  function storeState(state: EditorState): Promise<void> {
    // A save changes `baselineLot` and deletes the stored draft.
    const isLotStored =
      storedState?.lot === state.lot &&
      storedState.baselineLot === state.baselineLot;
    storedState = hasUnsavedChanges(state) ? state : null;
    if (!storedState) {
      return deleteLotDraft(executor, state.lot.id);
    }
    return isLotStored
      ? savePendingCourse(executor, state)
      : saveLotDraft(executor, state);
  }

  return async function writeDraft(state: EditorState): Promise<void> {
    try {
      await storeState(state);
      isFailing = false;
    } catch (error) {
      storedState = null;
      if (!isFailing) {
        isFailing = true;
        onError(error);
      }
    }
  };
}
