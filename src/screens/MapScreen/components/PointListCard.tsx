import {useQuery} from '@tanstack/react-query';

import {FixCaption} from '@/components/FixCaption';
import {PointRow} from '@/components/PointRow';
import {RowGroup} from '@/components/RowGroup';
import {SkeletonRows} from '@/components/SkeletonRows';
import {Text} from '@/components/Text';
import type {Connection} from '@/database/connection';
import {findPointsInBounds} from '@/database/mapRepository';
import {findNearestPoints} from '@/database/nearestPoints';
import {flagConflicts} from '@/database/pointRepository';
import type {ControlPoint} from '@/domain/dataset';
import type {PointFilter} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';
import type {LocationFix} from '@/services/LocationProvider';

import type {PointListPanel} from '../useMapScreen';
import {MapCard} from './MapCard';
import {ReadErrorNotice} from './ReadErrorNotice';

const NEAREST_RANGE = {offset: 0, limit: 20};
/** The list is not virtualized, and a faulty file can put every point at one position. */
const MAX_ROW_COUNT = 50;

interface PointListCardProps {
  panel: PointListPanel;
  filter: PointFilter;
  fix: LocationFix | null;
  onSelectPoint: (pointId: string) => void;
  onClose: () => void;
}

async function loadPoints(
  connection: Connection,
  panel: PointListPanel,
  filter: PointFilter,
  fix: LocationFix | null,
): Promise<ControlPoint[]> {
  if (panel.kind === 'coincident') {
    // One extra row shows that the list is truncated.
    return findPointsInBounds(
      connection,
      filter,
      panel.bounds,
      MAX_ROW_COUNT + 1,
    );
  }
  return fix ? findNearestPoints(connection, filter, fix, NEAREST_RANGE) : [];
}

/** Lists the points nearest to the fix, or the points that share a position. */
export function PointListCard({
  panel,
  filter,
  fix,
  onSelectPoint,
  onClose,
}: PointListCardProps) {
  const connection = useConnection();
  const {data, isPending, isError, refetch} = useQuery({
    queryKey: ['points', 'mapList', panel, filter, fix],
    queryFn: async () => {
      const points = await loadPoints(connection, panel, filter, fix);
      return {
        items: await flagConflicts(connection, points.slice(0, MAX_ROW_COUNT)),
        isTruncated: points.length > MAX_ROW_COUNT,
      };
    },
  });

  return (
    <MapCard
      onClose={onClose}
      header={
        <>
          <Text variant="title" role="heading">
            {panel.kind === 'nearest'
              ? 'Nearest points'
              : 'Points at this position'}
          </Text>
          {fix && <FixCaption fix={fix} />}
        </>
      }>
      {isPending && <SkeletonRows rowCount={3} />}
      {isError && <ReadErrorNotice onRetry={() => void refetch()} />}
      {data?.isTruncated && (
        <Text variant="caption">
          These are the first {MAX_ROW_COUNT}. Search or filter to reach the
          others.
        </Text>
      )}
      <RowGroup>
        {data?.items.map(item => (
          <PointRow
            key={item.point.id}
            {...item}
            fix={fix}
            onPress={({id}) => onSelectPoint(id)}
          />
        ))}
      </RowGroup>
    </MapCard>
  );
}
