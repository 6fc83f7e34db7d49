import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type {CourseTarget} from '@/domain/lot/editing';
import {useOpenLot} from '@/hooks/useOpenLot';

import type {CourseActions} from '../../useCourseActions';
import {AddTieLineRow} from './AddTieLineRow';
import {CourseListFooter} from './CourseListFooter';
import {CourseRow} from './CourseRow';
import {TiePointRow} from './TiePointRow';
import {useScrollToSelection} from './useScrollToSelection';

/** Points at the left edge that the drag gesture leaves to swipe-back navigation. */
const SWIPE_BACK_WIDTH = 100;

export interface CourseListProps {
  actions: CourseActions;
  selectedTarget: CourseTarget | null;
  onOpenMenu: (target: CourseTarget) => void;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Shows the rows alone. */
  isKeypadOpen?: boolean;
}

export function CourseList({
  actions,
  selectedTarget,
  onOpenMenu,
  header,
  isKeypadOpen = false,
}: CourseListProps) {
  const {lot, computation} = useOpenLot();
  // After new courses, the results at the top matter more than the last row.
  const scrollTarget =
    selectedTarget?.kind === 'new' && !isKeypadOpen ? null : selectedTarget;
  const {listRef, onHeaderLayout, ...scrollProps} = useScrollToSelection(
    lot.courses,
    scrollTarget,
  );
  const selectedIndex =
    selectedTarget?.kind === 'existing' ? selectedTarget.index : null;
  const [panGesture] = useState(() =>
    Gesture.Pan().hitSlop({left: -SWIPE_BACK_WIDTH}),
  );
  const rowProps = {
    actions,
    onOpenMenu,
    isKeypadOpen,
    enteredCourseCount: lot.courses.length,
    cornerCount: computation.corners.length,
  };

  return (
    <View className="flex-1">
      <ReorderableList
        ref={listRef}
        {...scrollProps}
        data={lot.courses}
        // The list caches each cell's position by index, so a cell remounts when its index changes.
        keyExtractor={(course, index) => `${index}:${course.id}`}
        windowSize={5}
        // Android 10 and older treat the keypad's focused input as an open keyboard.
        keyboardShouldPersistTaps="always"
        panGesture={panGesture}
        onReorder={({from, to}) => actions.moveCourse(from, to)}
        renderItem={({item, index}) => (
          <CourseRow
            {...rowProps}
            course={item}
            index={index}
            isSelected={index === selectedIndex}
          />
        )}
        ListHeaderComponent={
          <View onLayout={onHeaderLayout}>
            {header}
            {!isKeypadOpen && <TiePointRow tiePoint={lot.tiePoint} />}
            {lot.tieLine ? (
              <CourseRow
                {...rowProps}
                course={lot.tieLine}
                index={null}
                isSelected={selectedTarget?.kind === 'tieLine'}
              />
            ) : (
              <AddTieLineRow
                onPress={() => actions.editCourse({kind: 'tieLine'})}
              />
            )}
          </View>
        }
        ListFooterComponent={
          isKeypadOpen ? null : (
            <CourseListFooter
              isSelected={selectedIndex === lot.courses.length}
            />
          )
        }
      />
    </View>
  );
}
