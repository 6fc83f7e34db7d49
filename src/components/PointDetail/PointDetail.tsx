import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import type {ControlPoint} from '@/domain/dataset';
import {SAMPLE_POINT_WARNING} from '@/domain/search';
import {usePoint} from '@/hooks/usePoint';

import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ErrorState} from '../ErrorState';
import {Notice} from '../Notice';
import {PointConflictNotices} from '../PointConflictNotices';
import {PointHeading} from '../PointHeading';
import {PointRemarksNotice} from '../PointRemarksNotice';
import {ScrollBody} from '../ScrollBody';
import {SkeletonRows} from '../SkeletonRows';
import {PointActionBar} from './PointActionBar';
import {PointCoordinateCards} from './PointCoordinateCards';
import {PointRecordCard} from './PointRecordCard';

interface PointDetailProps {
  pointId: string;
  /** Called with another record of the monument. */
  onSelectPoint: (point: ControlPoint) => void;
  /** Called to leave a point that no longer exists. */
  onClose: () => void;
}

/** The body of the Point Detail screen, and the second pane of Search on a tablet. */
export function PointDetail({
  pointId,
  onSelectPoint,
  onClose,
}: PointDetailProps) {
  const {data: point, isPending, isError, refetch} = usePoint(pointId);

  if (isPending) {
    return <SkeletonRows />;
  }
  if (isError) {
    return (
      <ErrorState
        title="This control point could not be read"
        message="Nothing was lost. Try again."
        onRetry={() => void refetch()}
      />
    );
  }
  if (!point) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="This point is no longer listed"
        message="The dataset or your imported files have changed since you opened it.">
        <Button
          label="Close"
          variant="tonal"
          onPress={onClose}
          className="px-6"
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ScrollBody
        key={point.id}
        className="w-full max-w-[680px] gap-3 self-center pt-2">
        <PointHeading point={point} />
        {point.origin === 'sample' && (
          <Notice tone="warning" title={SAMPLE_POINT_WARNING} />
        )}
        <PointRemarksNotice remarks={point.remarks} />
        <PointConflictNotices point={point} onSelectPoint={onSelectPoint} />
        <PointCoordinateCards point={point} />
        <PointRecordCard point={point} />
      </ScrollBody>
      <PointActionBar point={point} />
    </>
  );
}
