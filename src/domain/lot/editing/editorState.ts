import isDeepEqual from 'fast-deep-equal';

import type {Lot} from '../types';
import {DEFAULT_ENTRY_MODE, type EntryMode} from './courseEntry';
import {
  type LotDraft,
  createPendingCourse,
  hasPendingChanges,
} from './pendingCourse';

const MAX_UNDO_COUNT = 500;

export interface EditorState extends LotDraft {
  /** The saved lot, or the initial value of a new one. */
  baselineLot: Lot;
  undoStack: LotDraft[];
  redoStack: LotDraft[];
  /** The `mergeKey` of the latest edit. */
  lastMergeKey: string | null;
  /** The keypad's latest mode, which the next course starts in. */
  entryMode: EntryMode;
}

export function createEditorState(
  baselineLot: Lot,
  draft: LotDraft | null = null,
): EditorState {
  return {
    baselineLot,
    lot: draft?.lot ?? baselineLot,
    pendingCourse: draft?.pendingCourse ?? null,
    undoStack: [],
    redoStack: [],
    lastMergeKey: null,
    entryMode: draft?.pendingCourse?.entry.mode ?? DEFAULT_ENTRY_MODE,
  };
}

export function hasUnsavedChanges(state: EditorState): boolean {
  return hasPendingChanges(state) || !isDeepEqual(state.lot, state.baselineLot);
}

/** Returns the draft before the pending changes, with the keypad on the same course. */
function revertPendingChanges({lot, pendingCourse}: LotDraft): LotDraft {
  return {
    lot,
    pendingCourse:
      pendingCourse &&
      createPendingCourse(lot, pendingCourse.target, pendingCourse.entry.mode),
  };
}

/**
 * Replaces the lot as one undo step and closes the keypad. Consecutive edits
 * with the same `mergeKey`, such as the letters of a name, share a step.
 */
export function commitLot(
  state: EditorState,
  lot: Lot,
  mergeKey: string | null = null,
): EditorState {
  if (isDeepEqual(lot, state.lot)) {
    return {...state, pendingCourse: null};
  }
  const isMerged = mergeKey !== null && mergeKey === state.lastMergeKey;
  return {
    ...state,
    lot,
    pendingCourse: null,
    undoStack: isMerged
      ? state.undoStack
      : [...state.undoStack, revertPendingChanges(state)].slice(
          -MAX_UNDO_COUNT,
        ),
    redoStack: [],
    lastMergeKey: mergeKey,
  };
}

/** A closed keypad reopens only to show typed text. */
function restoreDraft(state: EditorState, draft: LotDraft): EditorState {
  const isKeypadOpen = state.pendingCourse !== null || hasPendingChanges(draft);
  return {
    ...state,
    lot: draft.lot,
    pendingCourse: isKeypadOpen ? draft.pendingCourse : null,
    lastMergeKey: null,
  };
}

export function canUndo(state: EditorState): boolean {
  return state.undoStack.length > 0 || hasPendingChanges(state);
}

/** Pending changes count as the latest step, so `redoEdit` restores them. */
export function undoEdit(state: EditorState): EditorState {
  const {lot, pendingCourse} = state;
  const undoStack = hasPendingChanges(state)
    ? [...state.undoStack, revertPendingChanges(state)]
    : state.undoStack;
  const previous = undoStack.at(-1);
  return previous
    ? {
        ...restoreDraft(state, previous),
        undoStack: undoStack.slice(0, -1),
        redoStack: [...state.redoStack, {lot, pendingCourse}],
      }
    : state;
}

export function redoEdit(state: EditorState): EditorState {
  const {lot, pendingCourse, undoStack, redoStack} = state;
  const next = redoStack.at(-1);
  return next
    ? {
        ...restoreDraft(state, next),
        undoStack: hasPendingChanges(next)
          ? undoStack
          : [...undoStack, {lot, pendingCourse}],
        redoStack: redoStack.slice(0, -1),
      }
    : state;
}

/** `savedLot` is `submitted` with its pending course. Edits made during the save stay unsaved. */
export function markLotSaved(
  state: EditorState,
  submitted: LotDraft,
  savedLot: Lot,
): EditorState {
  return {
    ...(state === submitted ? commitLot(state, savedLot) : state),
    baselineLot: savedLot,
    lastMergeKey: null,
  };
}
