import type {Quadrant} from '../../traverse';
import {
  type Token,
  isLengthUnit,
  isNumber,
  joinTokens,
} from '../tokenize/token';
import {createQuadrantPhrase, getQuadrant} from './createBearingPhrase';
import {findAngleEnd} from './findAngleEnd';
import type {BearingPhrase} from './phrase';

/** Reads `NE`, `northeast`, `N.E.` or `east of north`. */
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
  const meridian = next.next.kind;
  if (
    (kind === 'east' || kind === 'west') &&
    next.kind === 'of' &&
    (meridian === 'north' || meridian === 'south')
  ) {
    return {
      quadrant: getQuadrant(meridian === 'north', kind === 'east'),
      last: next.next,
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
export function readNamedQuadrant(first: Token): BearingPhrase | null {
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
