import {formatDistance} from '../../traverse';
import type {Course} from '../../types';
import {getSpan, isDirection} from '../tokenize/token';
import type {DescriptionWarning, ParsedCourse, TextSpan} from '../types';
import type {Clause} from './clause';

/** Longest stretch of unrecognised text that is shown as part of a damaged course. */
const MAX_REMAINDER_LENGTH = 80;

export function isReadableCourse(
  course: ParsedCourse,
): course is ParsedCourse & Course {
  return course.bearingDeg !== null && course.distance !== null;
}

/** A clause that breaks off is extended over the rest of its row or sentence. */
function getCourseSpan(clause: Clause, source: string): TextSpan {
  const {first, last} = clause;
  const span = getSpan({
    first,
    last: last.kind === 'from' ? last.previous : last,
  });
  const remainder = source.slice(span.end, span.end + MAX_REMAINDER_LENGTH);
  const isBrokenOff = !clause.distance && !clause.destination && !clause.from;
  span.end +=
    (isBrokenOff ? /^[^;\r\n]*/ : /^["'”’]?/).exec(remainder)?.[0].length ?? 0;
  return span;
}

/** A compass letter between a bearing and its distance means that the bearing may have been cut short. */
function hasSecondLastLetter({bearing, distance}: Clause): boolean {
  const letter = distance?.first.previous;
  return (
    !!bearing &&
    !!letter &&
    letter.start > bearing.last.start &&
    letter.text.length === 1 &&
    isDirection(letter)
  );
}

/** Returns whether the distance follows a "to", where it may locate the end point instead of measuring the line. */
function hasDetachedDistance(
  {bearing, distance}: Clause,
  source: string,
): boolean {
  return (
    !!bearing &&
    !!distance &&
    /\bto\b/i.test(source.slice(bearing.last.end, distance.first.start))
  );
}

export function createCourse(clause: Clause, source: string): ParsedCourse {
  const {bearing, distance, extraDistance} = clause;
  const span = getCourseSpan(clause, source);
  const course: ParsedCourse = {
    bearingDeg: bearing?.value ?? null,
    distance: distance?.value ?? null,
    bearingText: bearing
      ? source.slice(bearing.first.start, bearing.last.end)
      : '',
    span,
    warnings: (bearing?.warnings ?? []).concat(distance?.warnings ?? []),
  };
  if (course.bearingDeg === null) {
    course.warnings.unshift({
      kind: 'unreadableBearing',
      message: 'The bearing could not be read',
      span: bearing ? getSpan(bearing) : span,
    });
  } else if (hasSecondLastLetter(clause)) {
    course.warnings.push({
      kind: 'doubtfulBearing',
      message: 'The bearing has an extra letter',
      span,
    });
  }
  if (course.distance === null) {
    course.warnings.push({
      kind: 'unreadableDistance',
      message: 'The distance could not be read',
      span: distance ? getSpan(distance) : span,
    });
  } else if (
    extraDistance &&
    // A length in brackets restates the distance in another unit.
    !(
      extraDistance.last.kind === 'otherUnit' &&
      extraDistance.first.separator.includes('(')
    ) &&
    (clause.destination ||
      clause.from ||
      distance?.hasUnit !== extraDistance.hasUnit)
  ) {
    course.warnings.push({
      kind: 'doubtfulDistance',
      message: `There are two distances. ${formatDistance(course.distance)} was used`,
      span: getSpan(extraDistance),
    });
  } else if (hasDetachedDistance(clause, source)) {
    course.warnings.push({
      kind: 'doubtfulDistance',
      message: 'The distance may belong to another line',
      span,
    });
  }
  return course;
}

/** Warns of a distance such as `25,500` that is too long for the lot unless its comma is a decimal point. */
export function checkAmbiguousComma(
  {distance}: Clause,
  /** Metres: the sum of the boundary distances that have no such comma. */
  unambiguousLength: number,
): DescriptionWarning | null {
  return distance?.hasAmbiguousComma &&
    distance.value &&
    distance.value > unambiguousLength
    ? {
        kind: 'doubtfulDistance',
        message: `The comma may be a decimal point. It was read as ${formatDistance(distance.value)}`,
        span: getSpan(distance),
      }
    : null;
}
