import type {BearingPhrase, Phrase} from '../phrases/phrase';
import {type Clause, hasValues} from './clause';

/** Room for ", more or less, " between a distance and its "from". */
const MAX_FROM_GAP_LENGTH = 24;
/** The words between a leading distance and its bearing: "20 m, with a bearing of N 45° E". */
const BEARING_INTRODUCTION = /^[., ]{0,3}(?:\w{1,4} ){0,2}bearing(?: of)? $/i;
const DISTANCE_INTRODUCTION = /^[^;]*distance of $/i;

/** Returns whether `clause` is clearly a course, so that other words may come before its destination. */
function opensCourse({thence, tie, bearing, distance}: Clause): boolean {
  return Boolean(
    thence ||
    tie ||
    (bearing &&
      (bearing.value !== null || bearing.last.next === distance?.first)),
  );
}

/** A destination ends its clause, except where it leads: "To corner 1: N 45° E, 20 m". */
function isComplete({destination, last}: Clause): boolean {
  return destination?.last === last;
}

/** Recognises "from point 2", "from said corner" and "from there". */
function startsNextCourse({last: {next}}: Phrase): boolean {
  return (
    next.kind === 'point' ||
    next.next.kind === 'point' ||
    /^t?here$/.test(next.lowerText)
  );
}

function acceptsBearing(
  clause: Clause,
  {value}: BearingPhrase,
  gap: string,
): boolean {
  if (clause.bearing) {
    // Figures in brackets restate a bearing that is in words.
    return (
      clause.last === clause.bearing.last &&
      value === clause.bearing.value &&
      /^\W*\($/.test(gap)
    );
  }
  // "500 m from BLLM 1, on a bearing of N 45° E"
  if (clause.from && !clause.destination) {
    return /bearing(?: of)? $/i.test(gap);
  }
  if (clause.distance && BEARING_INTRODUCTION.test(gap)) {
    return !isComplete(clause);
  }
  if (clause.destination) {
    return (
      !clause.distance && !clause.destination.isBeginning && !/[;\w]/.test(gap)
    );
  }
  if (clause.distance) {
    return !(clause.thence ? /;/ : /;\s|[\na-z]/i).test(gap);
  }
  return !clause.label || !/\w.*\n/.test(gap);
}

/** Returns whether `phrase` belongs to `clause`. `gap` is the text between them. */
export function continuesClause(
  clause: Clause,
  phrase: Phrase,
  gap: string,
): boolean {
  switch (phrase.kind) {
    case 'thence':
      return (
        !hasValues(clause) &&
        !clause.destination &&
        !clause.tie &&
        !/\w/.test(gap)
      );
    case 'tie':
      return (
        !hasValues(clause) &&
        !clause.label?.toCorner &&
        !(clause.destination && gap.includes('\n'))
      );
    case 'label':
      return (
        !hasValues(clause) &&
        !clause.label &&
        !clause.destination &&
        (!clause.tie || phrase.toCorner === 1)
      );
    case 'bearing':
      return acceptsBearing(clause, phrase, gap);
    case 'distance':
      if (!clause.distance) {
        return !isComplete(clause) || DISTANCE_INTRODUCTION.test(gap);
      }
      return (
        !isComplete(clause) &&
        (!clause.from ||
          (!!clause.thence && DISTANCE_INTRODUCTION.test(gap))) &&
        (!/;\s|\n/.test(gap) ||
          (phrase.hasUnit && !clause.distance.hasUnit && gap.length <= 2))
      );
    case 'from':
      return (
        (clause.distance !== undefined ||
          (clause.bearing !== undefined && !/\w/.test(gap))) &&
        !clause.from &&
        !clause.destination &&
        !(gap.includes(';') && startsNextCourse(phrase)) &&
        gap.replace(/\s+/g, ' ').length <= MAX_FROM_GAP_LENGTH
      );
    case 'destination':
      if (!opensCourse(clause) && /\w/.test(gap)) {
        return false;
      }
      // "to point 1, the point of beginning" is one destination.
      return (
        !clause.destination ||
        (phrase.isBeginning &&
          (phrase.first.kind !== 'to' ||
            (clause.destination.corner ?? 1) === 1 ||
            !/\w/.test(gap)))
      );
    default:
      return false;
  }
}
