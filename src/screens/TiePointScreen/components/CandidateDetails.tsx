import {PointConflictNotices} from '@/components/PointConflictNotices';
import {PointCoordinateRows} from '@/components/PointCoordinateRows';
import {PointHeading} from '@/components/PointHeading';
import {PointRemarksNotice} from '@/components/PointRemarksNotice';
import type {ControlPoint} from '@/domain/dataset';

interface CandidateDetailsProps {
  point: ControlPoint;
  /** Called for another record of the same monument. */
  onSelectPoint: (point: ControlPoint) => void;
}

export function CandidateDetails({
  point,
  onSelectPoint,
}: CandidateDetailsProps) {
  return (
    <>
      <PointHeading point={point} />
      <PointRemarksNotice remarks={point.remarks} />
      <PointConflictNotices point={point} onSelectPoint={onSelectPoint} />
      <PointCoordinateRows point={point} />
    </>
  );
}
