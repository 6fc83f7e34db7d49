import type {ControlPoint} from '@/domain/dataset';
import {describeConflict} from '@/domain/search';
import {useConflictingPoints} from '@/hooks/useConflictingPoints';

import {Notice} from './Notice';

/** Tables that omit monument numbers repeat one ID hundreds of times in a survey. */
const MAX_NOTICE_COUNT = 3;

interface PointConflictNoticesProps {
  point: ControlPoint;
  onSelectPoint: (otherPoint: ControlPoint) => void;
}

/** One notice for each other record of the monument. The parent supplies the gap. */
export function PointConflictNotices({
  point,
  onSelectPoint,
}: PointConflictNoticesProps) {
  const {
    data: otherPoints = [],
    isError,
    refetch,
  } = useConflictingPoints(point.id);

  if (isError) {
    return (
      <Notice
        tone="warning"
        title="Not checked for other records"
        message="Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  if (otherPoints.length > MAX_NOTICE_COUNT) {
    return (
      <Notice
        tone="warning"
        title={`${otherPoints.length} other records have this ID`}
        message="They have the same survey and town but other coordinates. Check the position against your plan before you use it."
      />
    );
  }
  return otherPoints.map(otherPoint => (
    <Notice
      key={otherPoint.id}
      tone="warning"
      title="Another record of this monument"
      message={`${describeConflict(point, otherPoint)} Check which one your survey used.`}
      onPress={() => onSelectPoint(otherPoint)}
    />
  ));
}
