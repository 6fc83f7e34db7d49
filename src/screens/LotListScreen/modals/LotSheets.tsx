import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';

import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {formatLotName} from '@/domain/lot';
import {BottomSheet, useSheetAction} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

import type {LotEntry} from '../lotEntries';
import type {LotActions} from '../useLotActions';

interface LotSheetsProps {
  entry: LotEntry;
  actions: LotActions;
}

/** The action menu of one lot, and its two confirmations. */
export function LotSheets({entry, actions}: LotSheetsProps) {
  const {sheetName, closeSheet} = actions;
  const {runAfterClose, onClosed} = useSheetAction(closeSheet);
  const lotId = entry.lot.id;
  const lotName = formatLotName(entry.lot);

  return (
    <>
      <BottomSheet
        isVisible={sheetName === 'actions'}
        title={lotName}
        onClose={closeSheet}
        onClosed={onClosed}>
        <RowGroup>
          <ListRow
            title="Duplicate"
            icon={Copy}
            trailing={null}
            onPress={() => runAfterClose(() => actions.duplicateLot(lotId))}
          />
          <ListRow
            title="Delete"
            icon={Trash}
            tone="danger"
            trailing={null}
            onPress={() =>
              runAfterClose(() => actions.openSheet('delete', entry))
            }
          />
        </RowGroup>
      </BottomSheet>
      <ConfirmSheet
        isVisible={sheetName === 'delete'}
        title="Delete this lot?"
        message={`“${lotName}” and its courses will be deleted from this device. This cannot be undone.`}
        confirmLabel="Delete lot"
        onConfirm={() => actions.deleteLot(lotId)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={sheetName === 'discard'}
        title="Discard this draft?"
        message={
          entry.isSaved
            ? `“${lotName}” will stay as you last saved it. The changes since then will be lost.`
            : `“${lotName}” was never saved. Everything entered for it will be lost.`
        }
        confirmLabel="Discard draft"
        onConfirm={() => actions.discardDraft(lotId)}
        onClose={closeSheet}
      />
    </>
  );
}
