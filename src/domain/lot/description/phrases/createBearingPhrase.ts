import {
  type Quadrant,
  convertQuadrantToAzimuth,
  formatBearing,
} from '../../traverse';
import {type TokenRange, getSpan} from '../tokenize/token';
import type {DescriptionWarning} from '../types';
import type {BearingPhrase} from './phrase';
import {readAngle} from './readAngle';
import type {AngleFields} from './splitAngleFields';

const MAX_ANGLE_LENGTH = 200;

function sumAngleFields(fields: readonly string[]): number {
  return (
    Number(fields[0]) +
    Number(fields[1] ?? 0) / 60 +
    Number(fields[2] ?? 0) / 3600
  );
}

/** Returns the message for the user if the minutes or the seconds are out of range. */
function findFieldError(fields: readonly string[]): string | null {
  if (Number(fields[1]) >= 60) {
    return 'The minutes are 60 or more';
  }
  return Number(fields[2]) >= 60 ? 'The seconds are 60 or more' : null;
}

export function createBearingDoubt(
  range: TokenRange,
  bearingDeg: number,
): DescriptionWarning {
  return {
    kind: 'doubtfulBearing',
    message: `The bearing is unclear. It was read as ${formatBearing(bearingDeg)}`,
    span: getSpan(range),
  };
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
  const {fields, alternative, isDoubtful} = angle;
  const angleDeg = sumAngleFields(fields);
  const value = convertToAzimuth(angleDeg);
  const phrase = createBearingPhrase(range, value, fields);
  const message =
    findFieldError(fields) ??
    (angleDeg > maxDeg && `The angle is over ${maxDeg}°`);
  if (message) {
    phrase.warnings.push({
      kind: 'angleOutOfRange',
      message,
      span: getSpan(range),
    });
    return phrase;
  }
  if (isDoubtful) {
    phrase.warnings.push(createBearingDoubt(range, value));
  }
  if (alternative) {
    phrase.alternative = convertToAzimuth(sumAngleFields(alternative));
  }
  return phrase;
}

export function createQuadrantPhrase(
  range: TokenRange,
  quadrant: Quadrant,
  angleText: string,
  hasDoubtfulLetter = false,
): BearingPhrase {
  const angle =
    angleText.length > MAX_ANGLE_LENGTH ? null : readAngle(angleText);
  if (angle && hasDoubtfulLetter) {
    angle.isDoubtful = true;
  }
  return createAnglePhrase(range, angle, 90, angleDeg =>
    convertQuadrantToAzimuth({quadrant, angleDeg}),
  );
}

export function getQuadrant(isNorth: boolean, isEast: boolean): Quadrant {
  return `${isNorth ? 'N' : 'S'}${isEast ? 'E' : 'W'}`;
}
