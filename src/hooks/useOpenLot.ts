import {useAtomValue, useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {openLotAtom, updateEditorStateAtom} from '@/atoms/lotEditorAtoms';
import {commitLot} from '@/domain/lot/editing';
import type {Lot} from '@/domain/lot/types';

/**
 * Returns the lot in the editor. Each `editLot` is stored as the draft and is
 * one undo step; consecutive edits with the same `mergeKey` share a step.
 */
export function useOpenLot() {
  const openLot = useAtomValue(openLotAtom);
  const updateState = useSetAtom(updateEditorStateAtom);
  const editLot = useCallback(
    (update: (lot: Lot) => Lot, mergeKey?: string) => {
      updateState(state => commitLot(state, update(state.lot), mergeKey));
    },
    [updateState],
  );

  if (!openLot) {
    throw new Error('useOpenLot() was called while no lot is open');
  }
  return {...openLot, editLot};
}
