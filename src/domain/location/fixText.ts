import {formatNumber, normalizeAzimuth} from '@/domain/geodesy';

const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
/** Metres, descending. */
const ROUNDING_STEPS = [1000, 100, 50, 10, 5];
const METRES_PER_KILOMETRE = 1000;
const MIN_WHOLE_KILOMETRE_DISTANCE = 100_000;
const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

function formatRoundedDistance(metres: number, step: number): string {
  const roundedMetres = Math.round(metres / step) * step;
  if (roundedMetres < METRES_PER_KILOMETRE) {
    return `${roundedMetres} m`;
  }
  const isWhole =
    step >= METRES_PER_KILOMETRE || metres >= MIN_WHOLE_KILOMETRE_DISTANCE;
  return `${formatNumber(metres / METRES_PER_KILOMETRE, isWhole ? 0 : 1, ',')} km`;
}

function getRoundingStep(accuracy: number): number {
  return ROUNDING_STEPS.find(step => step <= accuracy) ?? 1;
}

/**
 * `160 m` or `2.4 km`: `distance` rounded to the `accuracy` of the fix that it
 * was measured from. Both are in metres.
 */
export function formatFixDistance(distance: number, accuracy: number): string {
  const step = getRoundingStep(accuracy);
  // From a coarse fix, "0 m" would read as standing on the monument.
  if (step > 10 && distance < step / 2) {
    return `< ${formatRoundedDistance(step, step)}`;
  }
  return formatRoundedDistance(distance, step);
}

/** The nearest of the eight compass points to `azimuthDeg`, clockwise from north. */
export function formatCompassDirection(azimuthDeg: number): string {
  const index = Math.round(normalizeAzimuth(azimuthDeg) / 45);
  return COMPASS_DIRECTIONS[index] ?? 'N';
}

/** `160 m NE`. Inside the accuracy circle there is no direction. */
export function formatDistanceFromFix(
  {distance, azimuthDeg}: {distance: number; azimuthDeg: number},
  accuracy: number,
): string {
  const text = formatFixDistance(distance, accuracy);
  return distance <= accuracy
    ? text
    : `${text} ${formatCompassDirection(azimuthDeg)}`;
}

/** `±8 m`, rounded up. */
export function formatFixAccuracy(accuracy: number): string {
  return `±${formatRoundedDistance(Math.ceil(accuracy), 1)}`;
}

/** `just now`, `5 min ago` or `2 h ago`. */
export function formatFixAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MS_PER_MINUTE);
  if (minutes < 1) {
    return 'just now';
  }
  return minutes < MINUTES_PER_HOUR
    ? `${minutes} min ago`
    : `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
}
