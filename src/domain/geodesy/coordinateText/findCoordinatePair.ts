import {parseAngle} from '../parseAngle';
import {parseCoordinate} from '../parseCoordinate';
import {validateGridPosition} from '../ranges';
import type {Zone} from '../types';
import type {AxisTexts} from './types';

const FRACTION = String.raw`(?:[.,]\d+)?`;
const LENGTH = String.raw`(?:\d{1,3}(?:[ ,]\d{3}){1,2}|\d{4,7})${FRACTION}(?: ?m)?`;
/** Both angles of a pair have one notation, which keeps a corner number out of them. */
const ANGLE_NOTATIONS = [
  String.raw`-?\d{1,3}${FRACTION} ?°(?: ?\d\d?${FRACTION}(?: ?'(?: ?\d\d?${FRACTION}(?: ?")?)?)?)?`,
  String.raw`\d{1,3}[ :-]\d\d?[ :-]\d\d?${FRACTION}`,
  String.raw`\d{1,3}[ :-]\d\d?${FRACTION}`,
  String.raw`-?\d{1,3}${FRACTION}`,
];
const SEPARATOR = String.raw`[\s,;/]{1,3}`;
/** `121 61` is one mistyped angle, not a pair. */
const DEGREES_AND_MINUTES = new RegExp(String.raw`^\d+ \d\d${FRACTION}$`);
/** In `14.5,121,25` the last comma is not a decimal comma. */
const COMMA_SEPARATED_TRIPLE = /^[\d.]+,[\d.]+,[\d.]+$/;

interface PairPatterns {
  /** A compass letter before or after each value names its axis. */
  lettered: RegExp;
  /** The text is two values, after an optional label such as `GPS:`. */
  bare: RegExp;
}

function createPairPatterns(value: string): PairPatterns {
  const prefixed = String.raw`([NSEW])[ .:=]{0,3}(${value})`;
  const suffixed = `(${value}) ?([NSEW])`;
  const end = String.raw`(?![\w°'"]|[.,:-]\d)`;
  return {
    lettered: new RegExp(
      String.raw`\b${prefixed}${SEPARATOR}${prefixed}${end}|(?<![\w.-])${suffixed}(?:${SEPARATOR})?${suffixed}\b`,
      'gi',
    ),
    bare: new RegExp(
      String.raw`^(?:[A-Za-z /]{1,20}:)?[^\w-]*(${value})${SEPARATOR}(${value})\W*$`,
    ),
  };
}

const GRID_PATTERNS = createPairPatterns(LENGTH);
const ANGLE_PATTERNS = ANGLE_NOTATIONS.map(createPairPatterns);

interface LetteredValue {
  letter: string;
  text: string;
}

/** Each pair has its north or south value first. */
function findLetteredPairs(
  text: string,
  pattern: RegExp,
): [LetteredValue, LetteredValue][] {
  const pairs: [LetteredValue, LetteredValue][] = [];
  for (const match of text.matchAll(pattern)) {
    const values = [
      [match[1] ?? match[6], match[2] ?? match[5]],
      [match[3] ?? match[8], match[4] ?? match[7]],
    ].map(([letter = '', value = '']) => ({
      letter: letter.toUpperCase(),
      text: value,
    }));
    const north = values.find(({letter}) => 'NS'.includes(letter));
    const east = values.find(({letter}) => 'EW'.includes(letter));
    if (north && east) {
      pairs.push([north, east]);
    }
    // A second pair already shows that the text has more positions.
    if (pairs.length === 2) {
      break;
    }
  }
  return pairs;
}

/** Finds `E 497495.895 N 1597685.402` or `14°35'00"N 121°00'00"E`, in either order. */
export function findLetteredPair(text: string): AxisTexts | null {
  const [grid, nextGrid] = findLetteredPairs(text, GRID_PATTERNS.lettered);
  if (grid?.[0].letter === 'N' && grid[1].letter === 'E') {
    return {
      texts: {northing: grid[0].text, easting: grid[1].text},
      hasMorePositions: nextGrid !== undefined,
    };
  }
  for (const {lettered} of ANGLE_PATTERNS) {
    const [angles, nextAngles] = findLetteredPairs(text, lettered);
    if (angles) {
      const [latitude, longitude] = angles.map(
        angle => `${angle.text} ${angle.letter}`,
      );
      return {
        texts: {latitude, longitude},
        hasMorePositions: nextAngles !== undefined,
      };
    }
  }
  return null;
}

function isValidGridOrder(
  texts: {easting: string; northing: string},
  zone?: Zone,
): boolean {
  const easting = parseCoordinate('easting', texts.easting);
  const northing = parseCoordinate('northing', texts.northing);
  return (
    'value' in easting &&
    'value' in northing &&
    !validateGridPosition(
      {easting: easting.value, northing: northing.value},
      zone,
    )
  );
}

function exceedsLatitudeRange(text: string): boolean {
  const angle = parseAngle(text);
  return 'value' in angle && Math.abs(angle.value) > 90;
}

/**
 * Finds two unlabelled values whose sizes show which is which. Philippine
 * documents list northing first and most software easting first, so the order
 * alone decides nothing.
 */
export function findBarePair(
  text: string,
  zone?: Zone,
): AxisTexts | {error: string} | null {
  const [, firstLength, secondLength] = GRID_PATTERNS.bare.exec(text) ?? [];
  if (firstLength && secondLength) {
    const asWritten = {easting: firstLength, northing: secondLength};
    const swapped = {easting: secondLength, northing: firstLength};
    const isSwappedValid = isValidGridOrder(swapped, zone);
    return isSwappedValid && isValidGridOrder(asWritten, zone)
      ? {
          error:
            'The text does not say which value is the easting. Enter each value in its own field',
        }
      : {texts: isSwappedValid ? swapped : asWritten, hasMorePositions: false};
  }
  if (DEGREES_AND_MINUTES.test(text) || COMMA_SEPARATED_TRIPLE.test(text)) {
    return null;
  }
  for (const {bare} of ANGLE_PATTERNS) {
    const angles = bare.exec(text)?.slice(1) ?? [];
    const longitude = angles.find(exceedsLatitudeRange);
    const latitude = angles.find(angle => !exceedsLatitudeRange(angle));
    if (latitude && longitude) {
      return {texts: {latitude, longitude}, hasMorePositions: false};
    }
  }
  return null;
}
