import {useAtomValue, useSetAtom} from 'jotai';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';

import {updateEditorStateAtom} from '@/atoms/lotEditorAtoms';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Text} from '@/components/Text';
import {formatZone} from '@/domain/geodesy';
import {redoEdit, undoEdit} from '@/domain/lot/editing';
import {formatLotName, formatTiePointName} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';
import {ShareLotSheet} from '@/modals/ShareLotSheet';

import {canRedoAtom, canUndoAtom} from '../atoms';
import type {CourseActions} from '../useCourseActions';
import {useEditorSize} from '../useEditorSize';
import {useSaveOpenLot} from '../useSaveOpenLot';

interface EditorHeaderProps {
  actions: CourseActions;
  isKeypadOpen: boolean;
}

export function EditorHeader({actions, isKeypadOpen}: EditorHeaderProps) {
  const {lot} = useOpenLot();
  const {isNarrow} = useEditorSize();
  const canUndo = useAtomValue(canUndoAtom);
  const canRedo = useAtomValue(canRedoAtom);
  const updateState = useSetAtom(updateEditorStateAtom);
  const {saveOpenLot, isSaving} = useSaveOpenLot(actions.finishEntry);
  const [isShareSheetVisible, setIsShareSheetVisible] = useState(false);

  const heading = {
    title: formatLotName(lot),
    subtitle: lot.tiePoint
      ? `${formatTiePointName(lot.tiePoint)} · ${formatZone(lot.tiePoint.zone)}`
      : 'No tie point',
  };
  const shareButton = (
    <IconButton
      icon={Share2}
      label="Share"
      // Commits the keypad's course first, so that the file matches the plot.
      onPress={() => setIsShareSheetVisible(actions.finishEntry() !== null)}
    />
  );

  return (
    <>
      <ScreenHeader {...(isNarrow ? {} : heading)}>
        {/* Share makes way for Redo, so that Undo does not move between two taps. */}
        {canRedo && shareButton}
        <IconButton
          icon={Undo2}
          label="Undo"
          isDisabled={!canUndo}
          onPress={() => updateState(undoEdit)}
        />
        {canRedo ? (
          <IconButton
            icon={Redo2}
            label="Redo"
            onPress={() => updateState(redoEdit)}
          />
        ) : (
          shareButton
        )}
        <Button
          label="Save"
          isCompact
          isDisabled={isSaving}
          onPress={saveOpenLot}
          className="ml-1"
        />
      </ScreenHeader>
      {isNarrow && !isKeypadOpen && (
        <Text
          variant="label"
          role="heading"
          numberOfLines={2}
          className="-mt-1 px-5 pb-1">
          {heading.title}
        </Text>
      )}
      <ShareLotSheet
        lot={lot}
        isVisible={isShareSheetVisible}
        onClose={() => setIsShareSheetVisible(false)}
      />
    </>
  );
}
