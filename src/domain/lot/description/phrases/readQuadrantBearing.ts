import {type Token, isAngleUnit, isNumber, startsCell} from '../tokenize/token';
import {getMeridian, getSide} from './compassLetters';
import {createQuadrantPhrase, getQuadrant} from './createBearingPhrase';
import type {BearingPhrase} from './phrase';
import {readNamedQuadrant} from './readNamedQuadrant';
import {readNumberWords} from './readNumberWords';

const MAX_ANGLE_TOKEN_COUNT = 8;
/** Longest unknown word inside an angle, such as a misspelt "deg". */
const MAX_STRAY_WORD_LENGTH = 4;

function isAngleWord(token: Token): boolean {
  switch (token.kind) {
    case 'word':
    case 'article':
      // "On the N. by Lot 9; on the E." is a list of neighbours.
      return (
        token.text.length <= MAX_STRAY_WORD_LENGTH &&
        !/^(?:by|lot)$/.test(token.lowerText)
      );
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
      return isAngleUnit(token);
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
    const isDigits = isNumber(last);
    const side = !isDigits && getSide(last);
    if (side && hasNumber && !isCardinalList(first, last)) {
      return createQuadrantPhrase(
        {first, last},
        getQuadrant(meridian === 'north', side === 'east'),
        angleText + last.separator,
        meridian !== first.kind || side !== last.kind,
      );
    }
    const words = isDigits ? null : readNumberWords(last);
    if (words) {
      // Figures in brackets repeat the words.
      const isRepeated = isNumber(words.last.next);
      angleText += isRepeated ? '' : ` ${String(words.value).padStart(2, '0')}`;
    } else if (isDigits || isAngleWord(last)) {
      angleText += last.separator + last.text;
    } else if (last.kind !== 'due' || !/°|deg/i.test(angleText)) {
      break;
    }
    hasNumber ||= isDigits || words !== null;
    last = (words?.last ?? last).next;
  }
  return null;
}

/** Reads a bearing that has both of its letters, starting at `first`. */
export function readQuadrantBearing(first: Token): BearingPhrase | null {
  return readEnclosedAngle(first) ?? readNamedQuadrant(first);
}
