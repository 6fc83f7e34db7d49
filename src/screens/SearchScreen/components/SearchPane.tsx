import {useAtom} from 'jotai';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import {Button} from '@/components/Button';
import {FilterChipBar} from '@/components/FilterChipBar';
import {PointList} from '@/components/PointList';
import {PointSearchField} from '@/components/PointSearchField';
import {TabHeader} from '@/components/TabHeader';
import type {ControlPoint} from '@/domain/dataset';
import {EMPTY_POINT_FILTER} from '@/domain/search';

import {useSortOrder} from '../useSortOrder';
import {FixStatus} from './FixStatus';
import {SortButton} from './SortButton';

interface SearchPaneProps {
  selectedPointId: string | undefined;
  onSelectPoint: (point: ControlPoint) => void;
}

export function SearchPane(listProps: SearchPaneProps) {
  const [filter, setFilter] = useAtom(pointFilterAtom);
  const {order, fix, isDistanceRequested, isLocating, requestOrder} =
    useSortOrder();

  return (
    <>
      <TabHeader title="Search" />
      <PointSearchField className="mx-5 mb-1" />
      <FilterChipBar />
      <PointList
        {...listProps}
        filter={filter}
        fix={fix}
        headerAction={
          <SortButton
            order={order}
            isLocating={isLocating}
            onSelect={requestOrder}
          />
        }
        subheader={
          isDistanceRequested && (
            <FixStatus fix={fix} onRefresh={() => requestOrder('distance')} />
          )
        }
        emptyAction={
          <Button
            label="Clear filters"
            variant="tonal"
            onPress={() => setFilter(EMPTY_POINT_FILTER)}
            className="px-6"
          />
        }
      />
    </>
  );
}
