import {useAtomValue} from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {type CourseTarget, getTargetCourse} from '@/domain/lot/editing';
import {formatCourse} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';
import {BottomSheet, useSheetAction} from '@/modals/BottomSheet';

import {hasPendingChangesAtom} from '../atoms';
import {createCourseCommands} from '../courseCommands';
import {formatCourseTitle} from '../formatCourseTitle';
import type {CourseActions} from '../useCourseActions';

interface CourseMenuSheetProps {
  isVisible: boolean;
  target: CourseTarget;
  actions: CourseActions;
  onClose: () => void;
}

export function CourseMenuSheet({
  isVisible,
  target,
  actions,
  onClose,
}: CourseMenuSheetProps) {
  const {lot, computation} = useOpenLot();
  const hasPendingChanges = useAtomValue(hasPendingChangesAtom);
  const {runAfterClose, onClosed} = useSheetAction(onClose);
  const course = getTargetCourse(lot, target);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={formatCourseTitle(target, computation.courses.length)}
      subtitle={course ? formatCourse(course) : undefined}
      onClose={onClose}
      onClosed={onClosed}>
      <RowGroup>
        {hasPendingChanges && (
          <ListRow
            title="Discard changes"
            icon={Undo2}
            trailing={null}
            onPress={() => runAfterClose(actions.discardEntry)}
          />
        )}
        {createCourseCommands(target, lot.courses.length, actions).map(
          ({label, icon, tone, execute}) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              tone={tone}
              trailing={null}
              onPress={() => runAfterClose(execute)}
            />
          ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}
