import {atom} from 'jotai';

import type {EditorState} from '@/domain/lot/editing';
import {computeLot} from '@/domain/lot/traverse';

/** State of the topmost lot editor; null while none is mounted. */
export const editorStateAtom = atom<EditorState | null>(null);

/** Applies `transition` and returns the new state. */
export const updateEditorStateAtom = atom(
  null,
  (get, set, transition: (state: EditorState) => EditorState) => {
    const state = get(editorStateAtom);
    if (!state) {
      throw new Error('updateEditorStateAtom was set while no lot is open');
    }
    const nextState = transition(state);
    set(editorStateAtom, nextState);
    return nextState;
  },
);

const lotAtom = atom(get => get(editorStateAtom)?.lot ?? null);

export const openLotAtom = atom(get => {
  const lot = get(lotAtom);
  return lot && {lot, computation: computeLot(lot)};
});
