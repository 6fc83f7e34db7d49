import type {
  BearingPhrase,
  DistancePhrase,
  LabelPhrase,
  Phrase,
} from '../phrases/phrase';
import {startsCourse} from '../phrases/readMarker';
import {type Token, startsCell} from '../tokenize/token';
import {type Clause, hasValues} from './clause';

/** Room for ", more or less, " between a distance and its "from". */
const MAX_FROM_GAP_LENGTH = 24;
/** Tokens in "MBM No. 1 to MBM No. 2" and the like. */
const MAX_ROUTE_TOKEN_COUNT = 16;
/** The words between a leading distance and its bearing: "20 m, with a bearing of N 45° E". */
const BEARING_INTRODUCTION = /^[., ]{0,3}(?:\w{1,4} ){0,2}bearing(?: of)? $/i;
/** Words that claim a value for the current sentence, wherever it stands. */
const NAMED_BEARING =
  /^[^;]*\b(?:bearing(?: of)?|which is) (?:about |approx\S+ )?$/i;
const NAMED_DISTANCE = /^[^;]*\b(?:distance|length) of (?:[a-z]+ )?$/i;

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

/** Returns whether a bearing follows `first` before its sentence, its line or its cell ends. */
function hasCourseInSentence(first: Token): boolean {
  let token = first.next;
  for (let count = 0; count < MAX_ROUTE_TOKEN_COUNT; count++) {
    if (
      startsCell(token) ||
      token.separator.includes(';') ||
      token.kind === 'thence'
    ) {
      return false;
    }
    if (startsCourse(token)) {
      return true;
    }
    token = token.next;
  }
  return false;
}

/** Recognises a "from" that opens the next course: "; from said corner", ". From MBM 2". */
function startsNextCourse(
  {beginning, tie}: Clause,
  {first, last: {next}}: Phrase,
  gap: string,
): boolean {
  const namesCorner =
    next.kind === 'point' ||
    next.next.kind === 'point' ||
    /^t?here$/.test(next.lowerText);
  if (namesCorner) {
    return gap.includes(';');
  }
  return (
    !beginning &&
    !tie &&
    (gap.includes(';') || first.text === 'From') &&
    hasCourseInSentence(first)
  );
}

function acceptsBearing(
  clause: Clause,
  {value, last}: BearingPhrase,
  gap: string,
): boolean {
  const {thence, label, bearing, distance, from, destination} = clause;
  if (bearing) {
    // Figures in brackets restate a bearing that is in words.
    return (
      clause.last === bearing.last &&
      value === bearing.value &&
      /^\W*\($/.test(gap)
    );
  }
  if ((thence || from) && NAMED_BEARING.test(gap)) {
    return true;
  }
  if (distance && BEARING_INTRODUCTION.test(gap)) {
    return !isComplete(clause);
  }
  if (destination) {
    return (
      !(distance && isComplete(clause)) &&
      !destination.isBeginning &&
      !/[;\w]/.test(gap)
    );
  }
  if (distance) {
    // A bearing that another follows directly starts a column.
    return (
      !from &&
      !startsCourse(last.next) &&
      !(thence ? /;/ : /;\s|[\na-z]/i).test(gap)
    );
  }
  return !label || !/\w.*\n/.test(gap);
}

function acceptsDistance(
  clause: Clause,
  {hasUnit, isColumnCell, last}: DistancePhrase,
  gap: string,
): boolean {
  const {thence, bearing, distance, from} = clause;
  if (isComplete(clause)) {
    // A length may follow the destination if it is named, or directly if it cannot start the next course.
    const isAdjacent =
      !/[;\n\w]/.test(gap) &&
      (bearing ? last.next.separator.includes(';') : !!thence);
    return !distance && (isAdjacent || NAMED_DISTANCE.test(gap));
  }
  if (!distance) {
    return true;
  }
  const isSameSentence =
    !/;\s|\n/.test(gap) || (hasUnit && !distance.hasUnit && gap.length <= 2);
  return isSameSentence && !isColumnCell && (!from || !!thence);
}

function acceptsLabel(
  clause: Clause,
  {toCorner, last: {next}}: LabelPhrase,
  gap: string,
): boolean {
  if (clause.label || clause.destination) {
    return false;
  }
  // After the values, a label belongs to them only if it ends their row or sentence.
  return hasValues(clause)
    ? !clause.from &&
        !/[;\n\w]/.test(gap) &&
        (next.startsLine || next.separator.includes(';'))
    : !clause.tie || toCorner === 1;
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
      return acceptsLabel(clause, phrase, gap);
    case 'bearing':
      return acceptsBearing(clause, phrase, gap);
    case 'distance':
      return acceptsDistance(clause, phrase, gap);
    case 'from':
      return (
        (clause.distance !== undefined ||
          (clause.bearing !== undefined && !/\w/.test(gap))) &&
        !clause.from &&
        !clause.destination &&
        !startsNextCourse(clause, phrase, gap) &&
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
