import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import type {FlatList, LayoutChangeEvent} from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import type {CourseTarget} from '@/domain/lot/editing';
import type {LotCourse} from '@/domain/lot/types';

import {COURSE_ROW_HEIGHT, getCourseRowHeight} from './rowHeights';

/** Entry i is the top of row i; the last entry is the top of the footer. */
function computeRowOffsets(
  courses: readonly LotCourse[],
  headerHeight: number,
): number[] {
  let offset = headerHeight;
  return [
    headerHeight,
    ...courses.map(course => (offset += getCourseRowHeight(course))),
  ];
}

/** Returns list props that scroll the row of `selectedTarget` into view. */
export function useScrollToSelection(
  courses: readonly LotCourse[],
  selectedTarget: CourseTarget | null,
) {
  const listRef = useRef<FlatList<LotCourse>>(null);
  const scrollOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const rowOffsets = useMemo(
    () => computeRowOffsets(courses, headerHeight),
    [courses, headerHeight],
  );

  const scrollToTarget = useEffectEvent((target: CourseTarget) => {
    const rowTop =
      target.kind === 'tieLine'
        ? headerHeight - COURSE_ROW_HEIGHT
        : rowOffsets[target.index];
    if (rowTop === undefined) {
      return;
    }
    const minOffset = rowTop + COURSE_ROW_HEIGHT - viewportHeight;
    const offset = Math.min(rowTop, Math.max(minOffset, scrollOffset.get()));
    listRef.current?.scrollToOffset({offset, animated: false});
  });

  const isMeasured = viewportHeight > 0 && headerHeight > 0;
  useEffect(() => {
    if (isMeasured && selectedTarget) {
      scrollToTarget(selectedTarget);
    }
  }, [isMeasured, selectedTarget]);

  return {
    listRef,
    onScroll: useAnimatedScrollHandler(event => {
      scrollOffset.set(event.contentOffset.y);
    }),
    onLayout: (event: LayoutChangeEvent) =>
      setViewportHeight(event.nativeEvent.layout.height),
    onHeaderLayout: (event: LayoutChangeEvent) =>
      setHeaderHeight(event.nativeEvent.layout.height),
    getItemLayout: (_: unknown, index: number) => {
      const offset = rowOffsets[index] ?? 0;
      return {
        index,
        offset,
        length: (rowOffsets[index + 1] ?? offset) - offset,
      };
    },
  };
}
