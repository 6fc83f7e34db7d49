import {type DmsText, formatDmsParts, normalizeAzimuth} from '@/domain/geodesy';

import {CARDINAL_NAMES, convertAzimuthToQuadrant} from './bearing';

const UNITS_PER_DEGREE = {
  degree: 1,
  minute: 60,
  second: 3600,
  centisecond: 360_000,
} as const;

type BearingPrecision = keyof typeof UNITS_PER_DEGREE;

export function roundBearing(
  bearingDeg: number,
  precision: BearingPrecision,
): number {
  const unitsPerDegree = UNITS_PER_DEGREE[precision];
  return normalizeAzimuth(
    Math.round(bearingDeg * unitsPerDegree) / unitsPerDegree,
  );
}

/** Splits a non-negative angle into two-digit fields. `seconds` is empty when it is zero. */
export function formatAngleFields(angleDeg: number): DmsText {
  const {degrees, minutes, seconds} = formatDmsParts(angleDeg, 2);
  return {
    degrees: degrees.padStart(2, '0'),
    minutes,
    seconds: Number(seconds) === 0 ? '' : seconds.replace(/\.00$|0$/, ''),
  };
}

/**
 * Formats an azimuth as `N 75°10′ E` or `Due South`, with seconds only when
 * they are not zero. The default precision keeps an entered bearing intact;
 * pass a coarser one for a computed bearing.
 */
export function formatBearing(
  bearingDeg: number,
  precision: BearingPrecision = 'centisecond',
): string {
  const roundedDeg = roundBearing(bearingDeg, precision);
  if (roundedDeg % 90 === 0) {
    return `Due ${CARDINAL_NAMES[roundedDeg / 90]}`;
  }
  const {quadrant, angleDeg} = convertAzimuthToQuadrant(roundedDeg);
  const {degrees, minutes, seconds} = formatAngleFields(angleDeg);
  const minutesText = precision === 'degree' ? '' : `${minutes}′`;
  const secondsText = seconds && `${seconds}″`;
  return `${quadrant[0]} ${degrees}°${minutesText}${secondsText} ${quadrant[1]}`;
}
