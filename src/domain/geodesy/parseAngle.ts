import {SECONDS_PER_DEGREE} from './angles';
import {normalizeSymbols} from './normalizeSymbols';
import {MAX_VALUE_LENGTH, NOT_A_NUMBER} from './parseNumber';

export type DmsPart = 'degrees' | 'minutes' | 'seconds';
export type DmsText = Record<DmsPart, string>;
export type DmsErrors = Partial<Record<DmsPart, string>>;

// No part of an angle reaches 1,000, so a comma is always a decimal comma.
const NUMBER = String.raw`\d+(?:[.,]\d*)?|[.,]\d+`;
const SIGNED_NUMBER = new RegExp(`^[+-]?(?:${NUMBER})$`);
const ANGLE = new RegExp(
  `^([+-]?) ?(${NUMBER})(?: ?°|(?: ?[°:-] ?| )(${NUMBER})(?: ?'|(?: ?[':-] ?| )(${NUMBER})(?: ?")?)?)?$`,
);
const HEMISPHERE =
  /^(north|south|east|west|[nsew])\.? ?| ?(north|south|east|west|[nsew])\.?$/;

/** Returns NaN for text that is not a number. */
function parseDmsPart(text: string): number {
  const trimmed = text.trim();
  return SIGNED_NUMBER.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

function validateSexagesimal(value: number, name: string): string | undefined {
  if (Number.isNaN(value)) {
    return NOT_A_NUMBER;
  }
  if (value < 0) {
    return `${name} cannot be negative`;
  }
  return value >= 60 ? `${name} must be below 60` : undefined;
}

/** Reads separate degrees, minutes and seconds. Empty minutes and seconds are 0. */
export function parseDms(text: DmsText): {value: number} | {errors: DmsErrors} {
  const degrees = parseDmsPart(text.degrees);
  const minutes = parseDmsPart(text.minutes.trim() || '0');
  const seconds = parseDmsPart(text.seconds.trim() || '0');

  const errors: DmsErrors = {
    minutes: validateSexagesimal(minutes, 'Minutes'),
    seconds: validateSexagesimal(seconds, 'Seconds'),
  };
  if (!Number.isInteger(degrees)) {
    errors.degrees = Number.isNaN(degrees)
      ? NOT_A_NUMBER
      : 'Degrees must be a whole number';
  }
  if (!Number.isInteger(minutes) && seconds !== 0) {
    errors.minutes ??= 'Minutes must be a whole number when seconds follow';
  }
  if (errors.degrees || errors.minutes || errors.seconds) {
    return {errors};
  }

  const magnitude =
    Math.abs(degrees) + (minutes * 60 + seconds) / SECONDS_PER_DEGREE;
  return {value: text.degrees.includes('-') ? -magnitude : magnitude};
}

/** `14d35m00s` and `14 deg. 35 min.` get symbols. A final `s` is seconds only after an `m`. */
function replaceUnitWords(text: string): string {
  return text
    .replace(/(m ?[\d.,]+)s(?![a-z]{2})/, '$1"')
    .replace(/sec(?:ond)?s?\.?/, '"')
    .replace(/m(?:in(?:ute)?s?\.?)?/, "'")
    .replace(/d(?:eg(?:ree)?s?\.?)?/, '°');
}

/**
 * Reads `14.5833`, `14°35'00" N`, `14 35 00`, `14-35-00` or `N 14°35.5'` as
 * degrees, negative south and west. `axis` is set if a hemisphere letter
 * states it.
 */
export function parseAngle(
  text: string,
): {value: number; axis?: 'latitude' | 'longitude'} | {error: string} {
  if (text.length > MAX_VALUE_LENGTH) {
    return {error: NOT_A_NUMBER};
  }
  const normalized = replaceUnitWords(normalizeSymbols(text).toLowerCase());
  const hemisphere = HEMISPHERE.exec(normalized)?.[0].trim().charAt(0);
  const [, sign, degrees, minutes, seconds = ''] =
    ANGLE.exec(normalized.replace(HEMISPHERE, '')) ?? [];
  if (degrees === undefined) {
    return {error: NOT_A_NUMBER};
  }
  if (sign === '-' && hemisphere) {
    return {error: 'Use a minus sign or a compass letter, not both'};
  }

  const magnitude =
    minutes === undefined
      ? {value: parseDmsPart(degrees)}
      : parseDms({degrees, minutes, seconds});
  if ('errors' in magnitude) {
    const {errors} = magnitude;
    return {
      error: errors.degrees ?? errors.minutes ?? errors.seconds ?? NOT_A_NUMBER,
    };
  }
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  const value = isNegative ? -magnitude.value : magnitude.value;
  if (!hemisphere) {
    return {value};
  }
  return {value, axis: 'ns'.includes(hemisphere) ? 'latitude' : 'longitude'};
}
