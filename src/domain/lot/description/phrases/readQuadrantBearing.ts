import {type Quadrant, convertQuadrantToAzimuth} from '../../traverse';
import {
  type Token,
  type TokenRange,
  isAngleUnit,
  isLengthUnit,
  isNumber,
  joinTokens,
  startsCell,
} from '../tokenize/token';
import {getMeridian, getSide} from './compassLetters';
import {createAnglePhrase} from './createBearingPhrase';
import {findAngleEnd} from './findAngleEnd';
import type {BearingPhrase} from './phrase';
import {readAngle} from './readAngle';
import {readNumberWords} from './readNumberWords';

const MAX_ANGLE_TOKEN_COUNT = 8;
const MAX_ANGLE_LENGTH = 200;
/** Longest unknown word inside an angle, such as a misspelt "deg". */
const MAX_STRAY_WORD_LENGTH = 4;

function createQuadrantPhrase(
  range: TokenRange,
  quadrant: Quadrant,
  angleText: string,
  hasDoubtfulLetter = false,
): BearingPhrase {
  const angle =
    angleText.length > MAX_ANGLE_LENGTH ? null : readAngle(angleText);
  if (angle && hasDoubtfulLetter) {
    angle.isDoubtful = true;
  }
  return createAnglePhrase(range, angle, 90, angleDeg =>
    convertQuadrantToAzimuth({quadrant, angleDeg}),
  );
}

function getQuadrant(isNorth: boolean, isEast: boolean): Quadrant {
  return `${isNorth ? 'N' : 'S'}${isEast ? 'E' : 'W'}`;
}

function isAnglePart(token: Token): boolean {
  switch (token.kind) {
    case 'word':
    case 'article':
      return token.text.length <= MAX_STRAY_WORD_LENGTH;
    // A misread 5, or the seconds of `45d30m15s`. Before two digits it starts the next bearing.
    case 'south':
      return (
        token.separator === '' ||
        (token.next.separator === '' &&
          token.next.text.length === 1 &&
          !startsCell(token))
      );
    // The minutes of `45 deg. 30 m.`
    case 'metres':
      return /^d(?:eg)?$/.test(token.previous.previous.lowerText);
    // An editor's expansion of the minute mark.
    case 'otherUnit':
      return (
        token.lowerText.startsWith('f') &&
        token.previous.previous.kind === 'degrees'
      );
    default:
      return isNumber(token) || isAngleUnit(token);
  }
}

/** `N 100` above `E 50` is two cardinal courses. */
function isCardinalList(first: Token, last: Token): boolean {
  return (
    first.startsLine &&
    last.startsLine &&
    first.next.next === last &&
    !first.next.startsLine &&
    !/[°']/.test(last.separator)
  );
}

/** Reads the usual order, with the angle between the letters: `N 45°30' E`. */
function readEnclosedAngle(first: Token): BearingPhrase | null {
  const meridian = getMeridian(first);
  if (!meridian) {
    return null;
  }
  let angleText = '';
  let hasNumber = false;
  let last = first.next;
  for (let count = 0; count <= MAX_ANGLE_TOKEN_COUNT; count++) {
    const side = getSide(last);
    if (side && hasNumber && !isCardinalList(first, last)) {
      return createQuadrantPhrase(
        {first, last},
        getQuadrant(meridian === 'north', side === 'east'),
        angleText + last.separator,
        meridian !== first.kind || side !== last.kind,
      );
    }
    const words = readNumberWords(last);
    if (words) {
      // Figures in brackets repeat the words.
      const isRepeated = isNumber(words.last.next);
      angleText += isRepeated ? '' : ` ${String(words.value).padStart(2, '0')}`;
    } else if (isAnglePart(last)) {
      angleText += last.separator + last.text;
    } else {
      break;
    }
    hasNumber ||= isNumber(last) || words !== null;
    last = (words?.last ?? last).next;
  }
  return null;
}

/** Reads `NE`, `northeast` or `N.E.` */
function readQuadrantName(
  first: Token,
): {quadrant: Quadrant; last: Token} | null {
  const {kind, lowerText, next} = first;
  if (kind === 'quadrant') {
    return {
      quadrant: getQuadrant(
        lowerText.startsWith('n'),
        !lowerText.includes('w'),
      ),
      last: first,
    };
  }
  return (kind === 'north' || kind === 'south') &&
    (next.kind === 'east' || next.kind === 'west')
    ? {
        quadrant: getQuadrant(kind === 'north', next.kind === 'east'),
        last: next,
      }
    : null;
}

/** Reads `NE 45°30'` and `45°30' NE`. Without a degree mark a distance must follow, since adjoining lots are listed as `1-2 NE`. */
function readNamedQuadrant(first: Token): BearingPhrase | null {
  if (
    first.previous.kind === 'article' ||
    (!first.separator && !first.startsLine)
  ) {
    return null;
  }
  const prefix = readQuadrantName(first);
  const angleStart = prefix ? prefix.last.next : first;
  const angleEnd = findAngleEnd(angleStart);
  const name = angleEnd && (prefix ?? readQuadrantName(angleEnd.next));
  if (!name) {
    return null;
  }
  const last = prefix ? angleEnd : name.last;
  const isDistanceNext =
    isNumber(last.next) &&
    (!last.next.startsLine || isLengthUnit(last.next.next));
  const angleText = joinTokens(angleStart, angleEnd) + angleEnd.next.separator;
  return isDistanceNext || /°|deg/i.test(angleText)
    ? createQuadrantPhrase({first, last}, name.quadrant, angleText)
    : null;
}

/** Reads a bearing that has both of its letters, starting at `first`. */
export function readQuadrantBearing(first: Token): BearingPhrase | null {
  return readEnclosedAngle(first) ?? readNamedQuadrant(first);
}
