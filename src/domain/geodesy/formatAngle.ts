import {SECONDS_PER_DEGREE} from './angles';
import {formatNumber} from './formatNumber';
import type {DmsText} from './parseAngle';
import type {AngleFormat} from './types';

/** One unit is 0.11 mm on the ground. */
export const DEGREE_DECIMALS = 9;
/** One unit is 0.31 mm on the ground. */
export const SECOND_DECIMALS = 5;
const CONVERGENCE_SECOND_DECIMALS = 2;

/**
 * Rounds once, in the last decimal of the seconds, and then carries, so no part
 * reads 60. Minutes and seconds have two integer digits. The sign is on the
 * degrees, `-0` included, unless the whole angle rounds to zero.
 */
export function formatDmsParts(
  angleDeg: number,
  secondDecimals: number,
): DmsText {
  const unitsPerSecond = 10 ** secondDecimals;
  const unitsPerMinute = 60 * unitsPerSecond;
  const units = Math.round(
    Math.abs(angleDeg) * SECONDS_PER_DEGREE * unitsPerSecond,
  );
  const totalMinutes = Math.floor(units / unitsPerMinute);
  const seconds = (units % unitsPerMinute) / unitsPerSecond;
  const sign = angleDeg < 0 && units > 0 ? '-' : '';
  return {
    degrees: `${sign}${Math.floor(totalMinutes / 60)}`,
    minutes: String(totalMinutes % 60).padStart(2, '0'),
    seconds: `${seconds < 10 ? '0' : ''}${seconds.toFixed(secondDecimals)}`,
  };
}

/** `14°26′51.19″` */
export function formatDms(angleDeg: number, secondDecimals: number): string {
  const {degrees, minutes, seconds} = formatDmsParts(angleDeg, secondDecimals);
  return `${degrees}°${minutes}′${seconds}″`;
}

function formatCoordinate(
  angleDeg: number,
  format: AngleFormat,
  positiveLetter: string,
  negativeLetter: string,
): string {
  const text =
    format === 'dms'
      ? formatDms(angleDeg, SECOND_DECIMALS)
      : `${formatNumber(angleDeg, DEGREE_DECIMALS)}°`;
  return text.startsWith('-')
    ? `${text.slice(1)} ${negativeLetter}`
    : `${text} ${positiveLetter}`;
}

/** `14°26′51.19161″ N` or `14.447553225° N` */
export function formatLatitude(latitude: number, format: AngleFormat): string {
  return formatCoordinate(latitude, format, 'N', 'S');
}

/** `120°58′36.38868″ E` or `120.976774633° E` */
export function formatLongitude(
  longitude: number,
  format: AngleFormat,
): string {
  return formatCoordinate(longitude, format, 'E', 'W');
}

/** `-0°00′18.32″` */
export function formatConvergence(convergenceDeg: number): string {
  return formatDms(convergenceDeg, CONVERGENCE_SECOND_DECIMALS);
}
