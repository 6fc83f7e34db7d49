import type {ControlPoint} from '@/domain/dataset';

import {PointConflictNotices} from './PointConflictNotices';
import {PointCoordinateRows} from './PointCoordinateRows';
import {PointHeading} from './PointHeading';
import {PointRemarksNotice} from './PointRemarksNotice';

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
