import Spline from 'lucide-react-native/icons/spline';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {MIN_CORNER_COUNT, formatCourseLabel} from '@/domain/lot/traverse';
import {useOpenLot} from '@/hooks/useOpenLot';
import {mergeClasses} from '@/utils/mergeClasses';

import {CourseFigures} from './CourseFigures';

/** The computed closing course, the offer to add it, or the empty state. */
export function CourseListFooter({isSelected}: {isSelected: boolean}) {
  const {lot, computation, editLot} = useOpenLot();
  const {closingCourse, verdict, misclosureBearingDeg} = computation;
  const courseCount = lot.courses.length;
  const setClosingCourse = (hasComputedClosingCourse: boolean) =>
    editLot(current => ({...current, hasComputedClosingCourse}));

  if (courseCount === 0) {
    return (
      <View className="gap-1 px-8 py-5">
        <Text variant="headline" className="text-center">
          No courses yet
        </Text>
        <Text className="text-center text-secondary">
          Add each bearing and distance from the title, or paste its technical
          description.
        </Text>
      </View>
    );
  }

  if (lot.hasComputedClosingCourse) {
    return (
      <View
        className={mergeClasses(
          'flex-row items-center py-3 pl-5 pr-1',
          isSelected && 'bg-primary-tint',
        )}>
        <View accessible className="flex-1 gap-1">
          {closingCourse && (
            <CourseFigures
              label={formatCourseLabel(courseCount, courseCount + 1)}
              tone="warning"
              bearingText={closingCourse.bearingText}
              distance={closingCourse.distance}
            />
          )}
          <Text variant="caption">
            The last course is computed and follows your edits.
          </Text>
        </View>
        <IconButton
          icon={X}
          label="Remove the computed course"
          onPress={() => setClosingCourse(false)}
        />
      </View>
    );
  }

  const isOpen =
    verdict === 'doesNotClose' ||
    (courseCount === MIN_CORNER_COUNT - 1 && misclosureBearingDeg !== null);
  return isOpen ? (
    <View className="items-center px-5 pb-4 pt-1">
      <Button
        label="Close the lot"
        variant="text"
        icon={Spline}
        onPress={() => setClosingCourse(true)}
      />
      <Text variant="caption" className="text-center">
        Adds a computed course back to corner 1. Closure is then not checked.
      </Text>
    </View>
  ) : null;
}
