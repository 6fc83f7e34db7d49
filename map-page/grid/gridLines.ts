import {formatDmsParts} from '@/domain/geodesy/formatAngle';

const MINUTE = 60;
const DEGREE = 3600;
/** Seconds of arc, ascending. */
const INTERVALS = [
  ...[0.5, 1, 2, 5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE),
  ...[1, 2].map(degrees => degrees * DEGREE),
];
const MAX_INTERVAL = 4 * DEGREE;
/** Wider than the longest label, `120°58′36.5″E`. */
const MIN_SPACING_PX = 96;

interface GridLine {
  angleDeg: number;
  label: string;
}

/** Returns the smallest round interval, in seconds of arc, that keeps the labels apart. */
export function selectGridInterval(pixelsPerDegree: number): number {
  const minInterval = (MIN_SPACING_PX / pixelsPerDegree) * DEGREE;
  return INTERVALS.find(interval => interval >= minInterval) ?? MAX_INTERVAL;
}

function formatGridAngle(angleDeg: number, interval: number): string {
  const {degrees, minutes, seconds} = formatDmsParts(
    Math.abs(angleDeg),
    interval < 1 ? 1 : 0,
  );
  if (interval >= DEGREE) {
    return `${degrees}°`;
  }
  return `${degrees}°${minutes}′${interval >= MINUTE ? '' : `${seconds}″`}`;
}

/** `hemispheres` has the letter for positive angles, then the one for negative angles. */
export function listGridLines(
  minDeg: number,
  maxDeg: number,
  interval: number,
  hemispheres: 'NS' | 'EW',
): GridLine[] {
  const firstIndex = Math.ceil((minDeg * DEGREE) / interval);
  const lastIndex = Math.floor((maxDeg * DEGREE) / interval);
  return Array.from({length: lastIndex - firstIndex + 1}, (_, offset) => {
    const angleDeg = ((firstIndex + offset) * interval) / DEGREE;
    const hemisphere = hemispheres.charAt(angleDeg < 0 ? 1 : 0);
    return {angleDeg, label: formatGridAngle(angleDeg, interval) + hemisphere};
  });
}
