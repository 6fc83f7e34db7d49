import {normalizeAzimuth} from '@/domain/geodesy';

import {
  type BearingResult,
  convertAzimuthToQuadrant,
  formatAngleFields,
  formatDistanceDigits,
  parseBearing,
  parseDistance,
  reverseBearing,
  roundBearing,
} from '../traverse';
import type {Course} from '../types';
import {
  type AngleEntry,
  formatAngleReading,
  listAngleReadings,
} from './angleReadings';

export type EntryField = 'degrees' | 'minutes' | 'seconds' | 'distance';

export interface EntryMode {
  notation: 'bearing' | 'azimuth';
  azimuthOrigin: 'north' | 'south';
}

/** One course as typed on the keypad, complete or not. */
export interface CourseEntry extends AngleEntry {
  distance: string;
  mode: EntryMode;
  /** One letter without an angle is a cardinal direction. Azimuths ignore both letters. */
  northSouth: 'N' | 'S' | '';
  eastWest: 'E' | 'W' | '';
  activeField: EntryField;
  /** True until the first key in `activeField`: a digit then replaces its text. */
  isFieldPristine: boolean;
  /** True when the latest key filled the previous field and so advanced to `activeField`. */
  hasAutoAdvanced?: boolean;
  /** Set while the fields are the reading of `text`, from a hardware keyboard, over `baseEntry`. */
  typing?: {baseEntry: CourseEntry; text: string; error?: string};
}

export interface EntryError {
  /** Text for the user. */
  error: string;
  part: 'bearing' | 'distance';
  /** True when further keys can make the entry valid, so the error waits for a submit. */
  isIncomplete: boolean;
}

export const DEFAULT_ENTRY_MODE: EntryMode = {
  notation: 'bearing',
  azimuthOrigin: 'north',
};

const EMPTY_BEARING = {
  northSouth: '',
  eastWest: '',
  degrees: '',
  minutes: '',
  seconds: '',
} as const;

export const QUADRANT_LETTERS = {
  NE: {northSouth: 'N', eastWest: 'E'},
  SE: {northSouth: 'S', eastWest: 'E'},
  SW: {northSouth: 'S', eastWest: 'W'},
  NW: {northSouth: 'N', eastWest: 'W'},
} as const;

/** Writes `bearingDeg` into the fields of `entry`, in its notation. */
export function setEntryBearing(
  entry: CourseEntry,
  bearingDeg: number,
): CourseEntry {
  const azimuthDeg = roundBearing(bearingDeg, 'centisecond');
  const cleared = {...entry, ...EMPTY_BEARING};
  if (entry.mode.notation === 'azimuth') {
    const originDeg = entry.mode.azimuthOrigin === 'south' ? 180 : 0;
    return {
      ...cleared,
      ...formatAngleFields(normalizeAzimuth(azimuthDeg - originDeg)),
    };
  }
  const {quadrant, angleDeg} = convertAzimuthToQuadrant(azimuthDeg);
  const {northSouth, eastWest} = QUADRANT_LETTERS[quadrant];
  if (angleDeg === 0) {
    return {...cleared, northSouth};
  }
  return angleDeg === 90
    ? {...cleared, eastWest}
    : {...cleared, northSouth, eastWest, ...formatAngleFields(angleDeg)};
}

export function createCourseEntry(
  mode: EntryMode,
  course: Course | null = null,
): CourseEntry {
  const entry: CourseEntry = {
    ...EMPTY_BEARING,
    mode,
    distance: '',
    activeField: 'degrees',
    isFieldPristine: true,
  };
  return course
    ? {
        ...setEntryBearing(entry, course.bearingDeg),
        distance: formatDistanceDigits(course.distance),
      }
    : entry;
}

export function hasDecimalDegrees(entry: CourseEntry): boolean {
  return entry.degrees.includes('.');
}

export function hasSameBearingText(
  first: CourseEntry,
  second: CourseEntry,
): boolean {
  return (
    ['northSouth', 'eastWest', 'degrees', 'minutes', 'seconds'] as const
  ).every(key => first[key] === second[key]);
}

export function parseEntryBearing(
  entry: CourseEntry,
): BearingResult & {isIncomplete?: boolean} {
  const {mode, northSouth, eastWest, degrees, minutes, seconds} = entry;
  if (entry.typing?.error) {
    return {error: entry.typing.error, isIncomplete: true};
  }
  const readings = listAngleReadings(entry);
  if (readings.length > 0) {
    return {
      error: `Is it ${readings.map(formatAngleReading).join(' or ')}? Choose below`,
      isIncomplete: entry.activeField !== 'distance',
    };
  }

  const isQuadrant = mode.notation === 'bearing';
  const letters = northSouth + eastWest;
  if (isQuadrant && letters.length === 1 && !(degrees + minutes + seconds)) {
    return parseBearing(letters);
  }
  if (isQuadrant && letters.length < 2) {
    return {error: 'Choose NE, SE, SW or NW', isIncomplete: true};
  }
  if (!degrees) {
    return {error: 'Enter the degrees', isIncomplete: true};
  }

  const angleText = (
    hasDecimalDegrees(entry) ? [degrees] : [degrees, minutes, seconds]
  )
    .map(Number)
    .join(' ');
  if (isQuadrant) {
    return parseBearing(`${northSouth} ${angleText} ${eastWest}`);
  }
  const azimuth = parseBearing(angleText);
  return 'error' in azimuth || mode.azimuthOrigin === 'north'
    ? azimuth
    : {bearingDeg: reverseBearing(azimuth.bearingDeg)};
}

export function parseCourseEntry(
  entry: CourseEntry,
): {course: Course} | EntryError {
  const bearing = parseEntryBearing(entry);
  if ('error' in bearing) {
    return {isIncomplete: false, ...bearing, part: 'bearing'};
  }
  // `4 3 0 1 0 7`, meant as 4°30′ and 107 m, leaves `07` in the distance.
  if (/^(?:0\d|\.)/.test(entry.distance)) {
    return {
      error:
        'Did a digit of the distance go to the minutes? Type it like 7.50 or 0.85',
      part: 'distance',
      isIncomplete: false,
    };
  }
  const distance = entry.distance
    ? parseDistance(entry.distance)
    : {error: 'Enter the distance'};
  return 'error' in distance
    ? {
        ...distance,
        part: 'distance',
        isIncomplete: !/[1-9]/.test(entry.distance),
      }
    : {course: {...bearing, ...distance}};
}
