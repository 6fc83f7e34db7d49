import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {
  useDeleteLot,
  useDiscardLotDraft,
  useDuplicateLot,
} from '@/hooks/useLots';
import {useToast} from '@/hooks/useToast';

import type {LotEntry} from './lotEntries';

type SheetName = 'actions' | 'delete' | 'discard';

export type LotActions = ReturnType<typeof useLotActions>;

export function useLotActions() {
  const navigation = useNavigation();
  const toast = useToast();
  const duplication = useDuplicateLot();
  const deletion = useDeleteLot();
  const draftDeletion = useDiscardLotDraft();
  // The entry outlives the name, so that a closing sheet keeps its text.
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [sheetEntry, setSheetEntry] = useState<LotEntry | null>(null);

  const openLot = (lotId: string) => navigation.navigate('LotEditor', {lotId});
  const createToastCallbacks = (successText: string, errorText: string) => ({
    onSuccess: () => toast.showSuccess(successText),
    onError: () =>
      toast.showError(`${errorText} Check the free storage, then try again.`),
  });

  return {
    sheetName,
    sheetEntry,
    openSheet: (name: SheetName, entry: LotEntry) => {
      setSheetEntry(entry);
      setSheetName(name);
    },
    closeSheet: () => setSheetName(null),
    openLot,
    openNewLot: () => openLot(createUuid()),
    duplicateLot: (lotId: string) =>
      duplication.mutate(
        lotId,
        createToastCallbacks('Lot duplicated', 'The lot was not duplicated.'),
      ),
    deleteLot: (lotId: string) =>
      deletion.mutate(
        lotId,
        createToastCallbacks('Lot deleted', 'The lot was not deleted.'),
      ),
    discardDraft: (lotId: string) =>
      draftDeletion.mutate(
        lotId,
        createToastCallbacks('Draft discarded', 'The draft was not discarded.'),
      ),
  };
}
