import {
  type Token,
  isLengthUnit,
  isNumber,
  joinTokens,
  skipOptional,
  startsCell,
} from '../tokenize/token';
import {restoreDigits} from './digitLookalikes';
import type {DestinationPhrase, LabelPhrase, Phrase} from './phrase';

const MAX_CORNER_LENGTH = 5;
/** "Identical to corner 5" names a corner of another survey. */
const COMPARISON =
  /^(?:ident(?:ical)?|equivalent|equal|corresponding|adjacent)$/;

const CORNER_SUFFIX = /^(?:-[a-z\d]|[a-d])$/i;
const ANGLE_MARK = /[°']/;

function isCornerPart({kind, text}: Token): boolean {
  return kind === 'integer' || (kind === 'word' && /^[lIO]{1,2}$/.test(text));
}

/** Reads `12`, `No. 12`, `marked 12` or the misread `l2`. */
function readCornerNumber(token: Token): {corner: number; last: Token} | null {
  const first =
    token.lowerText === 'no' || token.lowerText === 'marked'
      ? token.next
      : token;
  if (!isCornerPart(first)) {
    return null;
  }
  const last =
    first.next.separator === '' && isCornerPart(first.next)
      ? first.next
      : first;
  const text = joinTokens(first, last);
  // A lone I or O is a corner named by a letter.
  if (text.length > MAX_CORNER_LENGTH || text === 'I' || text === 'O') {
    return null;
  }
  return {corner: Number(text) || Number(restoreDigits(text)), last};
}

/** Returns the last token of "point of beginning", "starting point" or "POB". */
export function findBeginningEnd(first: Token): Token | null {
  if (first.lowerText === 'pob' || first.kind === 'beginning') {
    return first.next.kind === 'point' ? first.next : first;
  }
  if (first.kind !== 'point' && first.next.kind !== 'of') {
    return null;
  }
  // Any short word is accepted in place of "of", which is often mistyped.
  const last = skipOptional(
    first.next.text.length <= 2 && !isNumber(first.next)
      ? first.next.next
      : first.next,
    'article',
  );
  return last.kind === 'beginning' ? last : null;
}

/** Reads "to point 4", "to corner F", "to 4" or "to the point of beginning". "To" may be missing after a unit. */
export function readDestination(first: Token): DestinationPhrase | null {
  if (
    first.previous.kind === 'word' &&
    COMPARISON.test(first.previous.lowerText)
  ) {
    return null;
  }
  const noun = skipOptional(skipOptional(first, 'to'), 'article');
  const beginningEnd = findBeginningEnd(noun);
  if (beginningEnd) {
    return {
      kind: 'destination',
      first,
      last: beginningEnd,
      corner: null,
      isBeginning: true,
    };
  }
  const hasNoun = noun.kind === 'point';
  const isComplete = hasNoun && first.kind === 'to';
  const number = readCornerNumber(hasNoun ? noun.next : noun);
  const followsUnit =
    first.previous.kind === 'metres' &&
    !first.startsLine &&
    !first.separator.includes(';');
  if (!isComplete && !(number && followsUnit)) {
    return null;
  }
  // `4-A` or `4-1` is an extra corner, outside the sequence.
  const suffix = number?.last.next;
  const hasSuffix =
    suffix?.text.length === 1 &&
    CORNER_SUFFIX.test(suffix.separator + suffix.text);
  return {
    kind: 'destination',
    first,
    last: number?.last ?? noun,
    corner: number && !hasSuffix ? number.corner : null,
    isBeginning: false,
  };
}

/** Reads `3-4`, `3 | 4` or `From corner 3 to corner 4`. */
function readCornerPair(first: Token): LabelPhrase | null {
  const from = readCornerNumber(
    skipOptional(skipOptional(first, 'from'), 'point'),
  );
  const to =
    from &&
    readCornerNumber(skipOptional(skipOptional(from.last.next, 'to'), 'point'));
  return to &&
    !isLengthUnit(to.last.next) &&
    !ANGLE_MARK.test(from.last.next.separator)
    ? {
        kind: 'label',
        first,
        last: to.last,
        fromCorner: from.corner,
        toCorner: to.corner,
      }
    : null;
}

/** Consecutive labels `1 | 1` and `2 | 2` are a corner and a line number. Reduces them to row numbers, in place. */
export function resolveLineNumbers(labels: readonly LabelPhrase[]): void {
  const isRepeated = labels.map(label => label.fromCorner === label.toCorner);
  labels.forEach((label, index) => {
    if (isRepeated[index] && (isRepeated[index - 1] || isRepeated[index + 1])) {
      label.toCorner = null;
    }
  });
}

function getReachedCorner(phrase: Phrase): number | null {
  switch (phrase.kind) {
    case 'label':
      return phrase.toCorner;
    case 'destination':
      return phrase.corner;
    default:
      return phrase.kind === 'tie' ? 1 : null;
  }
}

/** Reads the corner numbers or the row number before a course. */
export function readLabel(
  first: Token,
  startsBearing: (token: Token) => boolean,
  previous?: Phrase,
): LabelPhrase | null {
  const pair = readCornerPair(first);
  const isSequential =
    pair && (pair.toCorner === pair.fromCorner + 1 || pair.toCorner === 1);
  if (previous?.last.next === first && !first.startsLine) {
    // Numbers after a label are values, except in a column of labels: `1-2 2-3 3-4`.
    const reachedCorner = getReachedCorner(previous);
    if (
      isSequential &&
      pair.fromCorner === reachedCorner &&
      pair.last.separator.includes('-')
    ) {
      return pair;
    }
    if (previous.kind === 'label' || previous.kind === 'tie') {
      return null;
    }
  }
  if (pair) {
    const isOnOneLine =
      !pair.last.startsLine ||
      pair.last.next.startsLine ||
      pair.last.separator.includes('-');
    // Two of the three signs suffice, so that a row with one defect keeps its label.
    const isLabel = isSequential
      ? startsCell(first) || startsBearing(pair.last.next)
      : first.startsLine &&
        !isNumber(pair.last.next) &&
        startsBearing(pair.last.next);
    if (isLabel && isOnOneLine) {
      return pair;
    }
  }
  const isRowNumber =
    first.startsLine &&
    first.kind === 'integer' &&
    first.text.length <= MAX_CORNER_LENGTH &&
    !first.next.startsLine &&
    (!isNumber(first.next) || /[\t,;.)]/.test(first.next.separator)) &&
    startsBearing(first.next);
  return isRowNumber
    ? {
        kind: 'label',
        first,
        last: first,
        fromCorner: Number(first.text),
        toCorner: null,
      }
    : null;
}
