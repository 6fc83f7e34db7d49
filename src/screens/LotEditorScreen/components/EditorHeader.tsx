import {useAtomValue, useSetAtom} from 'jotai';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {updateEditorStateAtom} from '@/atoms/lotEditorAtoms';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {formatZone} from '@/domain/geodesy';
import {redoEdit, undoEdit} from '@/domain/lot/editing';
import {formatLotName, formatTiePointName} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';

import {canRedoAtom, canUndoAtom} from '../atoms';
import {useSaveOpenLot} from '../useSaveOpenLot';

export function EditorHeader({onInvalidEntry}: {onInvalidEntry: () => void}) {
  const {lot} = useOpenLot();
  const canUndo = useAtomValue(canUndoAtom);
  const canRedo = useAtomValue(canRedoAtom);
  const updateState = useSetAtom(updateEditorStateAtom);
  const {saveOpenLot, isSaving} = useSaveOpenLot(onInvalidEntry);

  return (
    <ScreenHeader
      title={formatLotName(lot)}
      subtitle={
        lot.tiePoint
          ? `${formatTiePointName(lot.tiePoint)} · ${formatZone(lot.tiePoint.zone)}`
          : 'No tie point'
      }>
      <IconButton
        icon={Undo2}
        label="Undo"
        isDisabled={!canUndo}
        onPress={() => updateState(undoEdit)}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        isDisabled={!canRedo}
        onPress={() => updateState(redoEdit)}
      />
      <Button
        label="Save"
        isCompact
        isDisabled={isSaving}
        onPress={saveOpenLot}
        className="ml-1"
      />
    </ScreenHeader>
  );
}
