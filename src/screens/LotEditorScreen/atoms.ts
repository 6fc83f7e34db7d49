// Each atom selects one part of the editor state, so a key press renders only what it changes.
import {atom} from 'jotai';

import {editorStateAtom} from '@/atoms/lotEditorAtoms';
import {
  type EditorState,
  applyPendingCourse,
  canUndo,
  hasPendingChanges,
} from '@/domain/lot/editing';
import {computeLot} from '@/domain/lot/traverse';

function createFlagAtom(predicate: (state: EditorState) => boolean) {
  return atom(get => {
    const state = get(editorStateAtom);
    return state !== null && predicate(state);
  });
}

export const canUndoAtom = createFlagAtom(canUndo);
export const canRedoAtom = createFlagAtom(state => state.redoStack.length > 0);
export const hasPendingChangesAtom = createFlagAtom(hasPendingChanges);

export const openLotIdAtom = atom(get => get(editorStateAtom)?.lot.id);
export const pendingCourseAtom = atom(
  get => get(editorStateAtom)?.pendingCourse ?? null,
);
export const keypadTargetAtom = atom(
  get => get(pendingCourseAtom)?.target ?? null,
);

/** The open lot with the keypad's course; null while that course is unchanged or incomplete. */
export const previewLotAtom = atom(get => {
  const state = get(editorStateAtom);
  const lot = state && applyPendingCourse(state);
  return lot && lot !== state.lot ? {lot, computation: computeLot(lot)} : null;
});
