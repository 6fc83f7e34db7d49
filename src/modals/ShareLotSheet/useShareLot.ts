import {useMutation} from '@tanstack/react-query';

import type {Lot} from '@/domain/lot';
import type {ExportFormat} from '@/domain/lot/report';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';
import type {SharedFile} from '@/services/ShareSheet';

import {useSheetAction} from '../BottomSheet';
import {writeLotExport} from './writeLotExport';

/** Writes the file while the sheet is open, and opens the system share sheet once it has closed. */
export function useShareLot(lot: Lot, onClose: () => void) {
  const {fileStore, shareSheet} = useServices();
  const {showError} = useToast();
  const {runAfterClose, onClosed} = useSheetAction(onClose);
  const {mutate, reset, variables, isPending, isError} = useMutation({
    mutationFn: (format: ExportFormat) =>
      writeLotExport(lot, format, fileStore),
  });

  const openShareSheet = (file: SharedFile) => {
    shareSheet
      .shareFile(file)
      .catch(() => showError('Could not share the file. Try again.'));
  };

  return {
    pendingFormat: isPending ? variables : null,
    hasFailed: isError,
    shareLot: (format: ExportFormat) =>
      mutate(format, {
        onSuccess: file => runAfterClose(() => openShareSheet(file)),
      }),
    /** `reset` drops the pending `onSuccess`, so a cancelled export is never shared. */
    cancelShare: () => {
      reset();
      onClose();
    },
    onClosed,
  };
}
