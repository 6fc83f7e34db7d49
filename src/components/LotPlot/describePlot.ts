import {formatItemCount} from '@/domain/formatItemCount';
import {
  type LotComputation,
  SELF_CROSSING_MESSAGE,
  describeArea,
  describeVerdict,
} from '@/domain/lot';

/** Returns the plot's text alternative. The course list gives a screen reader each line. */
export function describePlot(computation: LotComputation): string {
  return [
    `Plot of the lot, ${formatItemCount(computation.courses.length, 'course')}`,
    describeArea(computation),
    describeVerdict(computation),
    computation.isSelfCrossing && SELF_CROSSING_MESSAGE,
  ]
    .filter(Boolean)
    .join('. ');
}
