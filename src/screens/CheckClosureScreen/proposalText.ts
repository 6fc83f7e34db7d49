import type {BlunderCandidate, BlunderKind} from '@/domain/lot/blunder';
import {
  describeAreaDifference,
  formatArea,
  formatBearing,
  formatCourseLabel,
  formatDistance,
  formatMisclosure,
} from '@/domain/lot/traverse';
import type {Course} from '@/domain/lot/types';

import type {Proposal} from './useClosureCheck';

export const KIND_LABELS: Record<BlunderKind, string> = {
  northSouth: 'N and S mixed up',
  eastWest: 'E and W mixed up',
  reversedLine: 'Line written in reverse',
  bearingDigit: 'One digit of the bearing',
  bearingTransposition: 'Swapped digits in the bearing',
  distanceDigit: 'One digit of the distance',
  distanceTransposition: 'Swapped digits in the distance',
  decimalPoint: 'Misplaced decimal point',
  missingDigit: 'Digit left out of the distance',
  extraDigit: 'Extra digit in the distance',
  repeatedCourse: 'Course written twice',
  missingCourse: 'Course left out',
};

interface ChangeText {
  courseLabel: string;
  removedValues: string[];
  addedValues: string[];
  actionLabel: string;
}

export function describeChange(
  {kind, courseIndex, course}: BlunderCandidate,
  writtenCourses: readonly Course[],
): ChangeText {
  const written = writtenCourses[courseIndex];
  const courseValues = [
    `${formatBearing(course.bearingDeg)},`,
    formatDistance(course.distance),
  ];
  if (kind === 'missingCourse' || !written) {
    const courseLabel = formatCourseLabel(
      courseIndex,
      writtenCourses.length + 1,
    );
    return {
      courseLabel,
      removedValues: [],
      addedValues: courseValues,
      actionLabel: `Add as course ${courseLabel}`,
    };
  }

  const courseLabel = formatCourseLabel(courseIndex, writtenCourses.length);
  if (kind === 'repeatedCourse') {
    return {
      courseLabel,
      removedValues: courseValues,
      addedValues: [],
      actionLabel: `Remove course ${courseLabel}`,
    };
  }

  const formatChangedValue = ({bearingDeg, bearingText, distance}: Course) =>
    course.distance === written.distance
      ? (bearingText ?? formatBearing(bearingDeg))
      : formatDistance(distance);
  return {
    courseLabel,
    removedValues: [formatChangedValue(written)],
    addedValues: [formatChangedValue(course)],
    actionLabel: `Use ${formatChangedValue(course)}`,
  };
}

export function describeEffect({kind, computation}: Proposal): string {
  const {
    area,
    areaComparison,
    isSelfCrossing,
    misclosure,
    misclosureBearingDeg,
    verdict,
  } = computation;
  const closureText =
    misclosureBearingDeg === null
      ? 'close exactly'
      : `${verdict === 'closesLoosely' ? 'close loosely' : 'close'} within ${formatMisclosure(misclosure)}`;
  const effects = [
    kind !== 'missingCourse' && closureText,
    area !== null && `measure ${formatArea(area)}`,
  ];
  const areaText =
    areaComparison?.isInAgreement === false
      ? `, still ${describeAreaDifference(areaComparison)}`
      : '';

  return [
    `The lot would ${effects.filter(Boolean).join(' and ')}${areaText}.`,
    isSelfCrossing &&
      'Its boundary would cross itself, so that area is unreliable.',
    'Confirm it against the approved plan.',
  ]
    .filter(Boolean)
    .join(' ');
}
