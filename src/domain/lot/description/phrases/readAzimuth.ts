import {normalizeAzimuth} from '@/domain/geodesy';

import {type Token, isNumber, joinTokens, startsCell} from '../tokenize/token';
import {createAnglePhrase} from './createBearingPhrase';
import {findAngleEnd} from './findAngleEnd';
import type {BearingPhrase} from './phrase';
import {skipDistanceIntroduction} from './readDistance';

function canStartAzimuth(token: Token): boolean {
  const {previous} = token;
  const introduction = previous.kind === 'of' ? previous.previous : previous;
  return (
    startsCell(token) ||
    ['azimuth', 'thence', 'being', 'integer'].includes(introduction.kind)
  );
}

/**
 * Reads an angle without letters that a distance follows on the same line.
 * `originDeg` is 0 for azimuths from north and 180 for azimuths from south.
 */
export function readAzimuth(
  first: Token,
  originDeg: number,
): BearingPhrase | null {
  const last =
    /^\d{1,3}(?:\.|$)/.test(first.text) &&
    canStartAzimuth(first) &&
    findAngleEnd(first);
  if (!last) {
    return null;
  }
  const distanceStart = skipDistanceIntroduction(last.next);
  // A number with six or more digits is a coordinate after a corner number.
  if (
    !isNumber(distanceStart) ||
    distanceStart.startsLine ||
    /^\d{6}/.test(distanceStart.text)
  ) {
    return null;
  }
  const fields = joinTokens(first, last).match(/\d+(?:\.\d+)?/g) ?? [];
  return createAnglePhrase(
    {first, last},
    {fields, isDoubtful: false},
    360,
    angleDeg => normalizeAzimuth(angleDeg + originDeg),
  );
}
