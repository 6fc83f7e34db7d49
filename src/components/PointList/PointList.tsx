import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {hashKey} from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactNode, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {ControlPoint} from '@/domain/dataset';
import {type PointFilter, formatPointCount} from '@/domain/search';
import type {LocationFix} from '@/services/LocationProvider';

import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {InsetSeparator} from '../InsetSeparator';
import {PointRow} from '../PointRow';
import {SkeletonRows} from '../SkeletonRows';
import {Text} from '../Text';
import {usePointSearch} from './usePointSearch';

interface PointListProps {
  filter: PointFilter;
  onSelectPoint: (point: ControlPoint) => void;
  /** Orders the rows by their distance from this fix, and shows that distance. */
  fix?: LocationFix | null;
  selectedPointId?: string;
  /** Shown beside the result count. */
  headerAction?: ReactNode;
  /** Shown between the result count and the rows. */
  subheader?: ReactNode;
  /** The one action of the empty state. */
  emptyAction?: ReactNode;
}

/** The result count and the paged matches of `filter`. Fills its parent and has the screen margins. */
export function PointList({
  filter,
  onSelectPoint,
  fix = null,
  selectedPointId,
  headerAction,
  subheader,
  emptyAction,
}: PointListProps) {
  const {data, isError, isFetching, hasNextPage, fetchNextPage, refetch} =
    usePointSearch(filter, fix);
  const listRef = useRef<FlashListRef<{point: ControlPoint}>>(null);
  const searchKey = hashKey([filter, fix]);

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [searchKey]);

  function renderResults() {
    if (isError) {
      return (
        <ErrorState
          title="The control points could not be read"
          message="Nothing was lost. Try again."
          onRetry={() => void refetch()}
        />
      );
    }
    if (!data) {
      return <SkeletonRows />;
    }
    if (data.totalCount === 0) {
      return (
        <EmptyState
          icon={SearchX}
          title="No control points match these filters">
          {emptyAction}
        </EmptyState>
      );
    }
    return (
      <FlashList
        ref={listRef}
        data={data.items}
        keyExtractor={({point}) => point.id}
        renderItem={({item}) => (
          <PointRow
            {...item}
            fix={fix}
            isSelected={item.point.id === selectedPointId}
            onPress={onSelectPoint}
            className="px-5"
          />
        )}
        ItemSeparatorComponent={InsetSeparator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // By default the list follows a row that the next result also contains.
        maintainVisibleContentPosition={{disabled: true}}
        onEndReachedThreshold={2}
        onEndReached={() => {
          if (hasNextPage && !isFetching) {
            void fetchNextPage();
          }
        }}
      />
    );
  }

  return (
    <View className="flex-1">
      <View className="min-h-11 flex-row items-center gap-3 px-5">
        <Text
          accessibilityLiveRegion="polite"
          testID="point-count"
          className="flex-1 text-secondary">
          {data && formatPointCount(data.totalCount)}
        </Text>
        {headerAction}
      </View>
      {subheader}
      {renderResults()}
    </View>
  );
}
