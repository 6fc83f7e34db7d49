import {formatBearing} from '../../traverse';
import {type TokenRange, getSpan} from '../tokenize/token';
import type {DescriptionWarning} from '../types';
import type {BearingPhrase} from './phrase';
import type {AngleFields} from './splitAngle';

function sumAngleFields(fields: readonly string[]): number {
  return fields.reduce(
    (sum, field, index) => sum + Number(field) / 60 ** index,
    0,
  );
}

/** Returns the message for the user if a field or the whole angle is out of range. */
function findRangeError(
  fields: readonly string[],
  maxDeg: number,
): string | null {
  if (Number(fields[1]) >= 60) {
    return 'The minutes are 60 or more';
  }
  if (Number(fields[2]) >= 60) {
    return 'The seconds are 60 or more';
  }
  return sumAngleFields(fields) > maxDeg
    ? `The angle is over ${maxDeg}°`
    : null;
}

export function createBearingPhrase(
  {first, last}: TokenRange,
  value: number | null,
  warnings: DescriptionWarning[] = [],
): BearingPhrase {
  return {kind: 'bearing', first, last, value, warnings};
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
  const value = convertToAzimuth(sumAngleFields(angle.fields));
  const phrase = createBearingPhrase(range, value);
  const rangeError = findRangeError(angle.fields, maxDeg);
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
