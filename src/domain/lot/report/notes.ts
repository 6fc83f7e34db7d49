import {formatConvergence} from '@/domain/geodesy';

import {SELF_CROSSING_MESSAGE} from '../traverse';
import type {Lot, LotComputation} from '../types';
import type {ReportNote} from './types';

/** Returns the warnings first. */
export function listNotes(
  {tiePoint, bearingBasis}: Lot,
  computation: LotComputation,
): ReportNote[] {
  const {
    courses,
    gridCorners,
    isAdjusted,
    isSelfCrossing,
    rotationDeg,
    verdict,
  } = computation;
  const warnings = [
    tiePoint?.isSample &&
      'The tie point is a sample, not a real monument. Do not use these coordinates in the field.',
    verdict === 'doesNotClose' &&
      'The boundary does not close, so the computed area is unreliable.',
    isSelfCrossing &&
      `${SELF_CROSSING_MESSAGE}, so the computed area is unreliable.`,
    verdict === 'notChecked' &&
      'One course is computed, so a mistake in another course would not show.',
    courses.some(({correction}) => correction) &&
      'The courses include a correction to the title. Confirm it against the approved plan.',
  ];
  const remarks = [
    isAdjusted &&
      'The corners and the computed area are adjusted by the compass rule. The courses are as entered.',
    tiePoint &&
      bearingBasis === 'true' &&
      `The corners allow for a convergence of ${formatConvergence(-rotationDeg)} at the monument.`,
    !gridCorners &&
      'The lot is not tied to a monument. Its coordinates are measured from the first corner.',
  ];
  const createNotes = (
    texts: typeof warnings | typeof remarks,
    isWarning: boolean,
  ) => texts.flatMap(text => (text ? {text, isWarning} : []));
  return [...createNotes(warnings, true), ...createNotes(remarks, false)];
}
