import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Separator} from '@/components/Separator';
import {Text} from '@/components/Text';
import type {CourseTarget} from '@/domain/lot/editing';
import {
  TIE_LINE_LABEL,
  describeCorrection,
  formatBearing,
  formatCourse,
  formatCourseLabel,
} from '@/domain/lot/traverse';
import type {LotCourse} from '@/domain/lot/types';
import {mergeClasses} from '@/utils/mergeClasses';

import {createCourseCommands} from '../../courseCommands';
import {formatCourseTitle} from '../../formatCourseTitle';
import type {CourseActions} from '../../useCourseActions';
import {CourseFigures} from './CourseFigures';
import {DragHandle} from './DragHandle';
import {getCourseRowHeight} from './rowHeights';

interface CourseRowProps {
  course: LotCourse;
  /** Null for the tie line. */
  index: number | null;
  enteredCourseCount: number;
  cornerCount: number;
  isSelected: boolean;
  /** Indexes shift when the keypad commits a new course, so commands and dragging are off. */
  isKeypadOpen: boolean;
  actions: CourseActions;
  onOpenMenu: (target: CourseTarget) => void;
}

export const CourseRow = memo(function CourseRow({
  course,
  index,
  enteredCourseCount,
  cornerCount,
  isSelected,
  isKeypadOpen,
  actions,
  onOpenMenu,
}: CourseRowProps) {
  const target: CourseTarget =
    index === null ? {kind: 'tieLine'} : {kind: 'existing', index};
  const commands = isKeypadOpen
    ? []
    : createCourseCommands(target, enteredCourseCount, actions);
  const correctionText =
    course.correction && describeCorrection(course.correction);
  const isDraggable = index !== null && !isKeypadOpen;

  return (
    <View
      style={{height: getCourseRowHeight(course)}}
      className={mergeClasses(
        'flex-row',
        isSelected ? 'bg-primary-tint' : 'bg-surface',
      )}>
      <Pressable
        role="button"
        testID="course-row"
        aria-label={[
          `${formatCourseTitle(target, cornerCount)}: ${formatCourse(course)}`,
          correctionText,
        ]
          .filter(Boolean)
          .join('. ')}
        aria-selected={isSelected}
        accessibilityActions={commands.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          commands
            .find(({label}) => label === nativeEvent.actionName)
            ?.execute()
        }
        onPress={() => actions.editCourseById(course.id)}
        onLongPress={isKeypadOpen ? undefined : () => onOpenMenu(target)}
        className="flex-1 flex-row items-center pl-5 active:opacity-60">
        <View className="flex-1 gap-1">
          <CourseFigures
            label={
              index === null
                ? TIE_LINE_LABEL
                : formatCourseLabel(index, cornerCount)
            }
            tone={index === null || isSelected ? 'primary' : 'neutral'}
            bearingText={formatBearing(course.bearingDeg)}
            distance={course.distance}
          />
          {correctionText !== null && (
            <Text
              variant="badge"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="-mr-10 text-warning">
              {correctionText}
            </Text>
          )}
        </View>
        {!isDraggable && (
          <View className="w-12 pl-2">
            <Icon icon={ChevronRight} color="secondary" />
          </View>
        )}
      </Pressable>
      {isDraggable && <DragHandle />}
      <Separator className="absolute bottom-0 left-5 right-5" />
    </View>
  );
});
