import {normalizeSymbols} from '../normalizeSymbols';
import {parseAngle} from '../parseAngle';
import {parseCoordinate} from '../parseCoordinate';
import type {CoordinateAxis} from '../ranges';
import type {CoordinateSet, ParseResult} from '../types';
import {findBarePair, findLetteredPair} from './findCoordinatePair';
import {findLabelledValues} from './findLabelledValues';
import {
  findReferenceSystem,
  removeReferenceSystem,
} from './findReferenceSystem';
import type {AxisTexts} from './types';

export interface PastedCoordinates extends CoordinateSet {
  /** The text lists further positions, which were not read. */
  hasMorePositions: boolean;
}

/** Characters. The copied corners of the largest lot take about half of this. */
const MAX_TEXT_LENGTH = 1_000_000;

/** What a field held before labelled text was pasted after it: the 14 of `14Datum: …`. */
const PREVIOUS_FIELD_VALUE = /^[\d.,]+(?=(?!deg)[a-z]{3})/i;

/** The ID of a sample point, or the warning that every Copy button adds for one. */
export const SAMPLE_MARKER = /\bSAMPLE-[A-Z]{3}-\d|not a real monument/i;

const AXES: CoordinateAxis[] = [
  'easting',
  'northing',
  'latitude',
  'longitude',
  'height',
];

/** In order of preference: `@` gives only the centre of the view, not the pin. */
const MAP_LINK_POSITIONS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /(?:\bgeo:|\/@)(-?[\d.]+),(-?[\d.]+)/,
];

/** Rewrites a map link, whose position is always WGS84, as labelled text. */
function replaceMapLink(text: string): string {
  const match = MAP_LINK_POSITIONS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  return match ? `WGS84 Latitude ${match[1]} Longitude ${match[2]}` : text;
}

function parseAxisTexts({
  texts,
  hasMorePositions,
}: AxisTexts): ParseResult<PastedCoordinates> {
  const values: Partial<Record<CoordinateAxis, number>> = {};
  for (const axis of AXES) {
    const text = texts[axis];
    const result = text === undefined ? null : parseCoordinate(axis, text);
    if (result && 'error' in result) {
      return {error: `The ${axis} in the text cannot be read. ${result.error}`};
    }
    values[axis] = result?.value;
  }
  const {easting, northing, latitude, longitude, height} = values;
  return {
    value: {
      grid:
        easting === undefined || northing === undefined
          ? undefined
          : {easting, northing},
      geographic:
        latitude === undefined || longitude === undefined
          ? undefined
          : {latitude, longitude},
      height,
      hasMorePositions,
    },
  };
}

function parseBlock(text: string): ParseResult<PastedCoordinates> | null {
  const system = findReferenceSystem(text);
  const valueText = removeReferenceSystem(text);
  const axisTexts =
    findLabelledValues(valueText) ??
    findLetteredPair(valueText) ??
    findBarePair(valueText, 'value' in system ? system.value.zone : undefined);
  if (!axisTexts) {
    return null;
  }
  if ('error' in system) {
    return system;
  }
  const position = 'error' in axisTexts ? axisTexts : parseAxisTexts(axisTexts);
  if ('error' in position) {
    return position;
  }
  if (system.value.datum === 'WGS84' && position.value.grid) {
    return {
      error:
        'The text gives grid values on WGS84. The PTM grid is on PRS92 or Luzon 1911',
    };
  }
  const isApproximate =
    text.includes('Datum: WGS84 (approximate)') || undefined;
  const isSample = SAMPLE_MARKER.test(text) || undefined;
  return {value: {...position.value, ...system.value, isApproximate, isSample}};
}

/**
 * Reads the first position in text from a Copy button, a document or another
 * app, with the datum and zone that the text states. Line breaks are optional,
 * because a single-line field turns them into spaces. Limits are not checked.
 *
 * Returns null if the text holds no pair of coordinates.
 */
export function parseCoordinateText(
  text: string,
): ParseResult<PastedCoordinates> | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return {error: 'The text is too long. Copy one position'};
  }
  // `14,121` is one value, although it also looks like a pair.
  if (
    'value' in parseAngle(text) ||
    'value' in parseCoordinate('easting', text)
  ) {
    return null;
  }
  const normalized = replaceMapLink(
    normalizeSymbols(text).replace(PREVIOUS_FIELD_VALUE, ''),
  );
  // A second `Datum:` starts the same position on another datum.
  const secondBlockIndex = [...normalized.matchAll(/\bdatum ?:/gi)][1]?.index;
  const firstBlock = secondBlockIndex
    ? parseBlock(normalized.slice(0, secondBlockIndex))
    : null;
  return firstBlock ?? parseBlock(normalized);
}
