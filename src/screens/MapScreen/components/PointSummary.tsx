import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {PointConflictNotices} from '@/components/PointConflictNotices';
import {PointCoordinateRows} from '@/components/PointCoordinateRows';
import {PointActionBar} from '@/components/PointDetail';
import {PointHeading} from '@/components/PointHeading';
import {PointRemarksNotice} from '@/components/PointRemarksNotice';
import {SkeletonRows} from '@/components/SkeletonRows';
import {Text} from '@/components/Text';
import {usePoint} from '@/hooks/usePoint';

import {MapCard} from './MapCard';
import {PointPositionRow} from './PointPositionRow';
import {ReadErrorNotice} from './ReadErrorNotice';

interface PointSummaryProps {
  pointId: string;
  onSelectPoint: (pointId: string) => void;
  onClose: () => void;
}

export function PointSummary({
  pointId,
  onSelectPoint,
  onClose,
}: PointSummaryProps) {
  const {data: point, isPending, isError, refetch} = usePoint(pointId);

  if (!point) {
    return (
      <MapCard
        header={<Text variant="title">Control point</Text>}
        onClose={onClose}>
        <View className="pb-4">
          {isPending && <SkeletonRows rowCount={4} />}
          {isError && <ReadErrorNotice onRetry={() => void refetch()} />}
          {point === null && (
            <Notice tone="neutral" title="This point is no longer listed" />
          )}
        </View>
      </MapCard>
    );
  }
  return (
    <MapCard
      key={point.id}
      header={<PointHeading point={point} />}
      footer={<PointActionBar point={point} />}
      onClose={onClose}>
      <PointRemarksNotice remarks={point.remarks} />
      <PointConflictNotices
        point={point}
        onSelectPoint={({id}) => onSelectPoint(id)}
      />
      <View>
        <PointPositionRow point={point} />
        <PointCoordinateRows point={point} />
      </View>
    </MapCard>
  );
}
