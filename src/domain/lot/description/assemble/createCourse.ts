import {formatDistance} from '../../traverse';
import type {Course} from '../../types';
import {readCorrection} from '../details/readCorrection';
import {type TokenRange, getSpan, isNumber} from '../tokenize/token';
import type {DescriptionWarning, ParsedCourse, TextSpan} from '../types';
import type {Clause} from './clause';

/** Longest stretch of unrecognised text that is shown as part of a damaged course. */
const MAX_REMAINDER_LENGTH = 80;
/** Longest illegible bearing that is shown before a distance. */
const MAX_PREFIX_LENGTH = 24;

export function isReadableCourse(
  course: ParsedCourse,
): course is ParsedCourse & Course {
  return course.bearingDeg !== null && course.distance !== null;
}

/** A damaged clause is extended over its illegible bearing, or over the rest of its row or sentence. */
function getCourseSpan(clause: Clause, source: string): TextSpan {
  const {first, last} = clause;
  const span = getSpan({
    first,
    last: last.kind === 'from' ? last.previous : last,
  });
  if (first === clause.distance?.first && !clause.bearing) {
    const prefix = source.slice(
      Math.max(0, span.start - MAX_PREFIX_LENGTH),
      span.start,
    );
    span.start -= /\b[NS]\b[^;\r\nNS]*$/.exec(prefix)?.[0].length ?? 0;
  }
  if (!clause.distance && !clause.destination && !clause.from) {
    span.end += source
      .slice(span.end, span.end + MAX_REMAINDER_LENGTH)
      .search(/[;\r\n]|$/);
  } else if (last.next.separator[0] === '"' || last.next.separator[0] === "'") {
    span.end++;
  }
  return span;
}

/** Returns whether one of `letters`, an angle or an attached number lies unread between `previous` and `phrase`. */
function hasFragmentBetween(
  previous: TokenRange | undefined,
  phrase: TokenRange | undefined,
  letters: string,
): boolean {
  if (
    !previous ||
    !phrase ||
    phrase.first.previous.start <= previous.last.start
  ) {
    return false;
  }
  const {previous: fragment, separator} = phrase.first;
  const isMinutes =
    fragment === previous.last.next && separator.startsWith("'");
  if (fragment.kind === 'degrees' || isMinutes) {
    return true;
  }
  return isNumber(fragment)
    ? /^°?[.,]?$/.test(separator)
    : fragment.text.length === 1 && letters.includes(fragment.text);
}

/** A fragment on either side of the bearing means that it may have been cut short. */
function hasFragment({
  thence,
  tie,
  label,
  bearing,
  distance,
  last,
}: Clause): boolean {
  return (
    hasFragmentBetween(label ?? tie ?? thence, bearing, 'NS') ||
    (last !== bearing?.last && hasFragmentBetween(bearing, distance, 'NSEW'))
  );
}

/** Returns the message for the user if the clause leaves open which number is its distance. */
function findDistanceAmbiguity(
  {bearing, distance, extraDistance, destination, from, last}: Clause,
  source: string,
): string | null {
  const isOnlyCandidate =
    bearing?.last.next === distance?.first && !extraDistance;
  if (!distance?.value || isOnlyCandidate) {
    return null;
  }
  // A length in brackets restates the distance, in figures or in another unit.
  const isRestated =
    extraDistance?.value === distance.value ||
    (extraDistance?.last.kind === 'otherUnit' &&
      extraDistance.first.separator.includes('('));
  // In a table, a length among the words after the distance is a remark: "Road, 8.00 m".
  const isRemark =
    bearing?.last.next === distance.first && distance.last.next.kind === 'word';
  if (
    extraDistance &&
    !isRestated &&
    (destination ||
      from ||
      (distance.hasUnit !== extraDistance.hasUnit && !isRemark))
  ) {
    return `There are two distances. ${formatDistance(distance.value)} was used`;
  }
  // After "to", a length may locate the end point. After any words, a bare number may be no length at all.
  const gap = bearing
    ? source.slice(bearing.last.end, Math.min(distance.first.start, last.end))
    : '';
  const isDetached = distance.hasUnit
    ? /\bto (?:a|the|point|corner|monument)\b/i.test(gap)
    : !destination && /[a-z]{2}/i.test(gap);
  return isDetached && !/dist|length/i.test(gap)
    ? 'The distance may belong to another line'
    : null;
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
    warnings: bearing?.warnings.slice() ?? [],
    correction: clause.label && readCorrection(clause, source),
  };
  const addWarning = (
    kind: DescriptionWarning['kind'],
    message: string,
    range?: TokenRange,
  ) =>
    course.warnings.push({kind, message, span: range ? getSpan(range) : span});

  if (course.bearingDeg === null) {
    addWarning('unreadableBearing', 'The bearing could not be read', bearing);
  } else if (hasFragment(clause)) {
    addWarning(
      'doubtfulBearing',
      'There is an extra letter or number beside the bearing',
    );
  }
  distance?.warnings.forEach(warning => course.warnings.push(warning));
  const ambiguity = findDistanceAmbiguity(clause, source);
  if (course.distance === null) {
    addWarning(
      'unreadableDistance',
      'The distance could not be read',
      distance,
    );
  } else if (ambiguity) {
    addWarning('doubtfulDistance', ambiguity, extraDistance);
  }
  return course;
}
