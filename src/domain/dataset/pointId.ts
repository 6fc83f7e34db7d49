import type {PointRecord} from './types';

/**
 * Returns the fields that identify a record, with its position in millimetres.
 * Barangay, elevation, order and remarks are excluded: a dataset update that
 * only annotates a monument must not detach the lots that are tied to it.
 */
export function createIdentityKey(point: PointRecord): string {
  return [
    point.monumentId,
    point.surveyNumber,
    point.province,
    point.municipality,
    point.datum,
    point.zone,
    Math.round(point.easting * 1000),
    Math.round(point.northing * 1000),
  ]
    .join('\n')
    .toUpperCase();
}

function formatHashWord(word: number): string {
  return (word >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns a 64-bit hash of the record's identity as 16 hexadecimal digits. The
 * collision probability among 500,000 points is below 1e-8.
 *
 * Saved lots store these IDs, so the algorithm must never change.
 */
export function createPointId(point: PointRecord): string {
  const {imul} = Math;
  const key = createIdentityKey(point);
  let high = key.length;
  let low = ~key.length;
  // Two UTF-16 code units per iteration halve the work of the interpreter.
  // Past the end, charCodeAt returns NaN, which the shift converts to 0.
  for (let index = 0; index < key.length; index += 2) {
    const block = key.charCodeAt(index) | (key.charCodeAt(index + 1) << 16);
    high = imul(high ^ block, 0x85ebca6b);
    high ^= high >>> 15;
    low = imul(low ^ high, 0xc2b2ae35);
    low ^= low >>> 13;
    high = (high + low) | 0;
  }
  return formatHashWord(high) + formatHashWord(low);
}
