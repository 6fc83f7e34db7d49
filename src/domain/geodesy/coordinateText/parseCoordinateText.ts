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
import {hasLink, replaceMapLink} from './mapLink';
import {selectFirstSystem} from './selectFirstSystem';
import {
  SPREADSHEET_SEPARATOR,
  findCellPair,
  labelTableCells,
} from './tableRows';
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

const UTM_LABEL = /\bUTM\W{0,3}(?:[NE]\b|north|east|zone|5[0-2])/i;

const AXES: CoordinateAxis[] = [
  'easting',
  'northing',
  'latitude',
  'longitude',
  'height',
];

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

/** `cellText` is the text with its tabs, which separate the cells of an unlabelled row. */
function parsePosition(
  text: string,
  cellText: string,
): ParseResult<PastedCoordinates> | null {
  const system = findReferenceSystem(text);
  const zone = 'value' in system ? system.value.zone : undefined;
  const valueText = removeReferenceSystem(text);
  const axisTexts =
    findLabelledValues(valueText) ??
    findLetteredPair(valueText) ??
    findCellPair(cellText, SPREADSHEET_SEPARATOR, zone) ??
    findBarePair(valueText, zone) ??
    // Last, because a comma can be part of a number.
    findCellPair(cellText, /,/, zone);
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
  if (
    position.value.grid &&
    position.value.hasMorePositions &&
    UTM_LABEL.test(text)
  ) {
    return {error: 'The text has UTM values too. Copy only the PTM values'};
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
  const systemText = selectFirstSystem(
    replaceMapLink(
      normalizeSymbols(labelTableCells(text)).replace(PREVIOUS_FIELD_VALUE, ''),
    ),
  );
  if ('error' in systemText) {
    return systemText;
  }
  const position = parsePosition(systemText.value, text);
  return !position && hasLink(text)
    ? {
        error:
          'The link does not give the position of a pin. Open it, press and hold the spot, and copy the coordinates',
      }
    : position;
}
