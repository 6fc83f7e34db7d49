import {type Token, isNumber} from '../tokenize/token';
import type {BearingReader} from './phrase';
import {readDamagedBearing} from './readBearing';
import {readDistance} from './readDistance';

/** Words in "of the needle is about". */
const MAX_FILLER_COUNT = 6;
const FILLER_KINDS = ['word', 'of', 'article', 'being'];
/** Well above any declination on a Philippine plan. */
const MAX_DECLINATION_DEG = 5;

function findDeclinationEnd(
  keyword: Token,
  readBearing: BearingReader,
): Token | null {
  let first = keyword.next;
  for (
    let count = 0;
    count < MAX_FILLER_COUNT && FILLER_KINDS.includes(first.kind);
    count++
  ) {
    first = first.next;
  }
  const bearing = readBearing(first) ?? readDamagedBearing(first);
  const degrees = isNumber(first) ? first : first.next;
  if (!bearing || Number(degrees.text) > MAX_DECLINATION_DEG) {
    return null;
  }
  // After an empty "Declination:" comes a course, which has a distance.
  const isAdjacent =
    !first.startsLine &&
    (first.previous === keyword || first.previous.kind === 'of');
  return isAdjacent || !readDistance(bearing.last.next) ? bearing.last : null;
}

/** Returns the last token of a declination, or of a superseded course after "as written"; otherwise `token`. */
export function skipRemark(token: Token, readBearing: BearingReader): Token {
  const {kind, lowerText, next} = token;
  if (kind === 'declination') {
    return findDeclinationEnd(token, readBearing) ?? token;
  }
  const bearing =
    lowerText === 'written' &&
    !next.startsLine &&
    (readBearing(next) ?? readDamagedBearing(next));
  return bearing ? (readDistance(bearing.last.next) ?? bearing).last : token;
}
