import {
  NOT_A_NUMBER,
  normalizeAzimuth,
  normalizeSymbols,
  parseAngle,
} from '@/domain/geodesy';

import {QUADRANTS, convertQuadrantToAzimuth} from './bearing';

export type BearingResult = {bearingDeg: number} | {error: string};

const FORMAT_ERROR = 'Write a bearing like N 45°30′ E, Due South or 135°30′';
const MAX_TEXT_LENGTH = 100;

const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];

/** A lone "s" is a unit only after a lone "m", as in `45d30m15s`; elsewhere it is south. */
const UNIT = String.raw`[°'"]|sec(?:ond)?s?|min(?:ute)?s?|deg(?:ree)?s?|[dm]|(?<=m ?[\d.]+)s`;
/** Captures the text before the angle, the angle, and the text after it. */
const BEARING_PARTS = new RegExp(
  String.raw`^(\D*)(.*\d(?: ?(?:${UNIT}))?)(\D*)$`,
);

/** `due north.` gives `N`. */
function extractLetters(text: string): string {
  return text
    .replace(/^(?:due|azimuth|az)/, '')
    .replace(/north|south|east|west/g, word => word.charAt(0))
    .replace(/[ .,:;-]/g, '')
    .toUpperCase();
}

function parseBearingAngle(text: string): {angleDeg: number} | {error: string} {
  const angle = parseAngle(
    text
      .replace(/,? and |, |(?<=\D),|(?<=[°'])\. /g, ' ')
      // After one digit, the letter o may be a mistyped zero.
      .replace(/(?:(?<=\d\d)o|[*^])(?= ?\d)/, '°')
      .replace(/^(\d+)\.(\d\d)\.(\d\d)$/, '$1 $2 $3'),
  );
  if ('error' in angle) {
    return {error: angle.error === NOT_A_NUMBER ? FORMAT_ERROR : angle.error};
  }
  return {angleDeg: angle.value};
}

/**
 * Reads a quadrant bearing (`N 45°30'15" E`, `n45-30e`), a cardinal direction
 * (`Due South`) or a bare azimuth from north. `error` is text for the user.
 */
export function parseBearing(text: string): BearingResult {
  const normalized = normalizeSymbols(text.replace(/\s+/g, ' ')).toLowerCase();
  if (normalized.length > MAX_TEXT_LENGTH) {
    return {error: FORMAT_ERROR};
  }
  const cardinalIndex = CARDINAL_LETTERS.indexOf(extractLetters(normalized));
  if (cardinalIndex >= 0) {
    return {bearingDeg: cardinalIndex * 90};
  }

  const [, prefix = '', angleText, suffix = ''] =
    BEARING_PARTS.exec(normalized) ?? [];
  // The point in `N .5 E` may be a decimal point or a stray full stop.
  if (!angleText || /(?:^| )\.$/.test(prefix)) {
    return {error: normalized ? FORMAT_ERROR : 'Enter a bearing'};
  }
  if (/(?:^| )-$|^-/.test(prefix)) {
    return {error: 'The angle cannot be negative'};
  }
  const angle = parseBearingAngle(angleText);
  if ('error' in angle) {
    return angle;
  }

  const letters = extractLetters(prefix + suffix);
  if (!letters) {
    return angle.angleDeg > 360
      ? {error: 'An azimuth must be at most 360°'}
      : {bearingDeg: normalizeAzimuth(angle.angleDeg)};
  }
  const quadrant = QUADRANTS.find(candidate => candidate === letters);
  if (!quadrant) {
    return {
      error: 'A bearing starts with the letter N or S and ends with E or W',
    };
  }
  return angle.angleDeg > 90
    ? {error: 'A bearing must be at most 90°'}
    : {bearingDeg: convertQuadrantToAzimuth({quadrant, ...angle})};
}
