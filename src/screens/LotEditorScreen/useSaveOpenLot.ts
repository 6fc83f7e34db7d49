import {useStore} from 'jotai';

import {editorStateAtom} from '@/atoms/lotEditorAtoms';
import {applyPendingCourse, markLotSaved} from '@/domain/lot/editing';
import {useSaveLot} from '@/hooks/useLots';
import {useToast} from '@/hooks/useToast';

import {describeStorageError} from './describeStorageError';

/** Saves the open lot with the keypad's course. The editor changes only after a successful save. */
export function useSaveOpenLot(onInvalidEntry: () => void) {
  const store = useStore();
  const toast = useToast();
  const {mutateAsync: saveLot, isPending} = useSaveLot();

  async function saveOpenLot() {
    const submittedState = store.get(editorStateAtom);
    const lot = submittedState && applyPendingCourse(submittedState);
    if (!lot) {
      onInvalidEntry();
      toast.showError('Not saved. Finish or discard this course first.');
      return;
    }
    try {
      await saveLot(lot);
    } catch (error) {
      toast.showError(`Not saved. ${describeStorageError(error)}`);
      return;
    }
    store.set(editorStateAtom, state =>
      state?.lot.id === lot.id
        ? markLotSaved(state, submittedState, lot)
        : state,
    );
    toast.showSuccess('Lot saved');
  }

  return {saveOpenLot: () => void saveOpenLot(), isSaving: isPending};
}
