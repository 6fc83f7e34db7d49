import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import {InsetSeparator} from '@/components/InsetSeparator';
import type {ReviewRow} from '@/domain/lot/titleReview';

import type {TitleReview} from '../useTitleReview';
import {ReviewCourseRow} from './ReviewCourseRow';
import {ReviewSummary} from './ReviewSummary';

interface CoursesTabProps {
  review: TitleReview;
  selectedRow: ReviewRow | undefined;
  onOpenRow: (row: ReviewRow) => void;
  onOpenArea: () => void;
}

export function CoursesTab({
  review,
  selectedRow,
  onOpenRow,
  onOpenArea,
}: CoursesTabProps) {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const selectedIndex = selectedRow ? review.rows.indexOf(selectedRow) : -1;

  useEffect(() => {
    if (selectedIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
      });
    }
  }, [selectedIndex]);

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={review.rows}
        keyExtractor={({key}) => key}
        renderItem={({item}) => (
          <ReviewCourseRow
            row={item}
            isSelected={item === selectedRow}
            onPress={() => onOpenRow(item)}
          />
        )}
        ListHeaderComponent={
          <ReviewSummary review={review} onOpenArea={onOpenArea} />
        }
        ItemSeparatorComponent={InsetSeparator}
        maintainVisibleContentPosition={{disabled: true}}
      />
    </View>
  );
}
