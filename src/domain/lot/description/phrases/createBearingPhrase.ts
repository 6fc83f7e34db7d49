import {formatBearing} from '../../traverse';
import {type TokenRange, getSpan} from '../tokenize/token';
import type {BearingPhrase} from './phrase';
import type {AngleFields} from './splitAngle';

/** Returns the message for the user if a field or the whole angle is out of range. */
function findRangeError(
  minutes: number,
  seconds: number,
  angleDeg: number,
  maxDeg: number,
): string | null {
  if (minutes >= 60) {
    return 'The minutes are 60 or more';
  }
  if (seconds >= 60) {
    return 'The seconds are 60 or more';
  }
  return angleDeg > maxDeg ? `The angle is over ${maxDeg}°` : null;
}

export function createBearingPhrase(
  {first, last}: TokenRange,
  value: number | null,
  fields: readonly string[] = [],
): BearingPhrase {
  return {kind: 'bearing', first, last, value, fields, warnings: []};
}

/** Converts `angle` to a bearing, with a warning if it is doubtful or above `maxDeg`. */
export function createAnglePhrase(
  range: TokenRange,
  angle: AngleFields | null,
  maxDeg: number,
  convertToAzimuth: (angleDeg: number) => number,
): BearingPhrase {
  if (!angle) {
    return createBearingPhrase(range, null);
  }
  const {fields} = angle;
  const minutes = Number(fields[1] ?? 0);
  const seconds = Number(fields[2] ?? 0);
  const angleDeg = Number(fields[0]) + minutes / 60 + seconds / 3600;
  const value = convertToAzimuth(angleDeg);
  const phrase = createBearingPhrase(range, value, fields);
  const rangeError = findRangeError(minutes, seconds, angleDeg, maxDeg);
  if (rangeError || angle.isDoubtful) {
    phrase.warnings.push({
      kind: rangeError ? 'angleOutOfRange' : 'doubtfulBearing',
      message:
        rangeError ??
        `The bearing is unclear. It was read as ${formatBearing(value)}`,
      span: getSpan(range),
    });
  }
  return phrase;
}
