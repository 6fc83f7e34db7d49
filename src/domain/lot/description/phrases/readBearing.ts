import {
  type Token,
  type TokenKind,
  isAngleUnit,
  isDirection,
  isNumber,
  joinTokens,
  skipOptional,
} from '../tokenize/token';
import {getSide} from './compassLetters';
import {createAnglePhrase, createBearingPhrase} from './createBearingPhrase';
import {findAngleEnd} from './findAngleEnd';
import type {BearingPhrase} from './phrase';
import {readDistance, skipDistanceIntroduction} from './readDistance';
import {readQuadrantBearing} from './readQuadrantBearing';

const CARDINAL_AZIMUTHS: Partial<Record<TokenKind, number>> = {
  north: 0,
  east: 90,
  south: 180,
  west: 270,
};

/** Rules out "bounded on the North", "North East" and the last letter of a damaged bearing. */
function canStartCardinal({
  text,
  separator,
  previous,
  startsLine,
}: Token): boolean {
  const followsCorner = previous.previous.kind === 'point';
  const followsAngle =
    (isAngleUnit(previous) || /^\s?[°']/.test(separator)) &&
    !separator.includes(';') &&
    !followsCorner;
  if (
    previous.kind === 'article' ||
    previous.kind === 'quadrant' ||
    (previous.kind === 'of' && isDirection(previous.previous)) ||
    isDirection(previous) ||
    followsAngle
  ) {
    return false;
  }
  return (
    startsLine ||
    previous.kind === 'thence' ||
    previous.kind === 'being' ||
    followsCorner ||
    /[;\t]/.test(separator) ||
    text.length > 1
  );
}

/** Reads `Due North`, or a lone direction that a distance follows. */
function readCardinalBearing(first: Token): BearingPhrase | null {
  const last = skipOptional(first, 'due');
  const azimuthDeg = CARDINAL_AZIMUTHS[last.kind];
  if (azimuthDeg === undefined) {
    return null;
  }
  if (first.kind === 'due') {
    // "Due N. 45° E." and "due north east" are not cardinal directions.
    const isCompound =
      (isDirection(last.next) && !last.next.startsLine) ||
      readQuadrantBearing(last);
    return isCompound ? null : createBearingPhrase({first, last}, azimuthDeg);
  }
  const distance =
    canStartCardinal(first) &&
    readDistance(skipDistanceIntroduction(last.next));
  const isCardinal =
    distance &&
    distance.warnings.length === 0 &&
    (distance.hasUnit ||
      distance.last.next.startsLine ||
      (first.text.length > 1 && distance.last.kind === 'decimal')) &&
    // `N 45 125.00` is a bearing without its last letter, not 45,125 m.
    (first.text.length > 1 ||
      distance.first === distance.last ||
      !isNumber(distance.first.next));
  return isCardinal ? createBearingPhrase({first, last}, azimuthDeg) : null;
}

/** Reads a quadrant bearing or a cardinal direction that starts at `first`. */
export function readBearing(first: Token): BearingPhrase | null {
  return readQuadrantBearing(first) ?? readCardinalBearing(first);
}

/**
 * Recognises a bearing with a missing or impossible letter, so that its digits
 * are not taken for the distance. The value is null, except at 90°, where the
 * first letter makes no difference.
 */
export function readDamagedBearing(first: Token): BearingPhrase | null {
  const angleStart = isDirection(first) ? first.next : first;
  const angleEnd = findAngleEnd(angleStart);
  if (!angleEnd) {
    return null;
  }
  const {next} = angleEnd;
  const hasLastLetter =
    (isDirection(next) || (next.kind === 'word' && next.text.length === 1)) &&
    !readQuadrantBearing(next);
  const angleText = joinTokens(angleStart, angleEnd) + next.separator;
  const evidence = [
    isDirection(first),
    hasLastLetter && isDirection(next),
    /°|deg/i.test(angleText),
    /\d[^\d.]+\d/.test(angleText),
  ];
  if (evidence.filter(Boolean).length < 2) {
    return null;
  }
  const range = {first, last: hasLastLetter ? next : angleEnd};
  const side = getSide(range.last);
  return side && /^90[^1-9]*$/.test(angleText)
    ? createAnglePhrase(range, {fields: ['90'], isDoubtful: true}, 90, () =>
        side === 'east' ? 90 : 270,
      )
    : createBearingPhrase(range, null);
}
