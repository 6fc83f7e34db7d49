import {match} from 'ts-pattern';

import {type BlunderCandidate, classifyCandidates} from '@/domain/lot/blunder';
import {
  computeClosingCourse,
  formatBearing,
  formatDistance,
} from '@/domain/lot/traverse';
import type {Lot, LotComputation} from '@/domain/lot/types';

export interface ExplanationText {
  title: string;
  message?: string;
}

/** For every verdict except `doesNotClose`. */
export function explainClosedLot({
  areaComparison,
  courses,
  isSelfCrossing,
  verdict,
}: LotComputation): ExplanationText {
  if (courses.some(course => course.correction?.kind === 'inserted')) {
    return {
      title: 'The added course is computed',
      message:
        'It was made to fit the gap, so it also hides any mistake in the other courses. To check the lot, delete it and enter the course from the approved plan.',
    };
  }
  if (verdict === 'notChecked') {
    return {
      title: 'The last course is computed',
      message:
        'It always returns to corner 1, so it hides any mistake in the other courses. To check the lot, enter the last course as the title gives it.',
    };
  }
  if (isSelfCrossing) {
    return {
      title: 'Check the order of the courses',
      message:
        'Courses in the wrong order still close, but can make the boundary cross itself.',
    };
  }
  if (areaComparison?.isInAgreement === false) {
    return {
      title: 'The area does not match',
      message:
        'One wrong course would not close. Compare the title’s area in words and in figures, then look for courses in the wrong order, or the same mistake on opposite sides.',
    };
  }
  if (verdict === 'closesLoosely') {
    return {
      title: 'The gap is too small to trace',
      message:
        'Some sound lots close no better, and many small changes would fit equally well. If you need better than this, compare the minutes and centimetres with the approved plan.',
    };
  }
  return {
    title: courses.some(course => course.correction)
      ? 'No other mistake found'
      : 'No mistake found',
    message: `Closure cannot check the tie line or the tie point.${areaComparison ? '' : ' Enter the title’s area under Details for a second check.'}`,
  };
}

function describeGap({courses}: Lot): string {
  const gap = computeClosingCourse(courses);
  return gap
    ? ` The gap runs ${formatBearing(gap.bearingDeg, 'minute')}, ${formatDistance(gap.distance)}.`
    : '';
}

export function explainCandidates(
  lot: Lot,
  candidates: readonly BlunderCandidate[],
): ExplanationText {
  const areaHint =
    lot.declaredArea === null
      ? ' Entering the title’s area under Details may narrow it down.'
      : '';

  return match(classifyCandidates(candidates))
    .with('likely', () => ({title: 'Most likely mistake'}))
    .with('ambiguous', () => ({
      title: 'Several changes fit equally well',
      message: `The figures cannot tell which one is right.${areaHint}`,
    }))
    .with('unverifiable', () => ({
      title: 'A course may be missing',
      message: `${lot.declaredArea === null ? 'Only the lot’s shape' : 'Only the title’s area'} supports this, and two mistakes can look the same.${candidates.length > 1 ? ' More than one change fits.' : ''} Count the corners on the title first.`,
    }))
    .with('unexplained', () => ({
      title: 'No single change explains it',
      message: `There may be several mistakes, or courses left out. Compare each course with the approved plan.${describeGap(lot)}${areaHint}${candidates.length > 0 ? ' What follows would close the lot, but may be chance.' : ''}`,
    }))
    .exhaustive();
}
