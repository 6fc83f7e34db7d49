import Papa from 'papaparse';

import {findProvinceName} from '@/domain/dataset';
import {type GridPosition, parseCoordinate} from '@/domain/geodesy';

export interface LookupRecord extends GridPosition {
  monumentId: string;
  surveyNumber: string;
  province: string;
  municipality: string;
  remarks: string;
  /** Degrees; null if absent or unreadable. Used only to check the zone. */
  listedLongitude: number | null;
}

/** Why a row is left out. The conversion counts rows by this text. */
export interface Refusal {
  reason: string;
}

/** The files have no header. */
const COLUMN_INDEXES = {
  type: 0,
  number: 1,
  survey: 2,
  municipality: 3,
  province: 4,
  latitude: 6,
  longitude: 7,
  localNorthing: 8,
  northing: 10,
  easting: 11,
  remarks: 14,
};

function getCellText(
  cells: string[],
  column: keyof typeof COLUMN_INDEXES,
): string {
  // Byte 0xA5 is Ñ in the DOS code page in which some rows were typed.
  return (cells[COLUMN_INDEXES[column]] ?? '')
    .replace(/\s+/g, ' ')
    .replaceAll('¥', 'Ñ')
    .trim();
}

function parseGridPosition(cells: string[]): GridPosition | Refusal {
  const eastingText = getCellText(cells, 'easting');
  const northingText = getCellText(cells, 'northing');
  if (eastingText || northingText) {
    const easting = parseCoordinate('easting', eastingText);
    const northing = parseCoordinate('northing', northingText);
    return 'value' in easting && 'value' in northing
      ? {easting: easting.value, northing: northing.value}
      : {reason: 'PTM values incomplete or not numeric'};
  }
  if (getCellText(cells, 'latitude')) {
    return {reason: 'Latitude and longitude without PTM values'};
  }
  return {
    reason: getCellText(cells, 'localNorthing')
      ? 'Local plane coordinates only'
      : 'No coordinates',
  };
}

function parseRow(
  cells: string[],
  fileProvince: string | undefined,
): LookupRecord | Refusal {
  const grid = parseGridPosition(cells);
  if ('reason' in grid) {
    return grid;
  }
  const name =
    `${getCellText(cells, 'type')} ${getCellText(cells, 'number')}`.trim();
  const survey = getCellText(cells, 'survey');
  // An unnumbered monument is known only by its survey column.
  const monumentId = name || survey;
  const municipality = getCellText(cells, 'municipality');
  const province =
    findProvinceName(getCellText(cells, 'province')) ?? fileProvince;
  if (!monumentId || !municipality || !province) {
    return {reason: 'No monument ID, municipality or province'};
  }
  const longitude = parseCoordinate(
    'longitude',
    getCellText(cells, 'longitude'),
  );
  return {
    monumentId,
    surveyNumber: name ? survey : '',
    province,
    municipality,
    ...grid,
    remarks: getCellText(cells, 'remarks'),
    listedLongitude: 'value' in longitude ? longitude.value : null,
  };
}

/**
 * Parses one province file of LotPlotter's LookUpData directory. A row whose
 * province is blank or unknown takes the first known province of its file.
 */
export function parseLookupFile(text: string): (LookupRecord | Refusal)[] {
  const {data: rows} = Papa.parse<string[]>(text, {
    delimiter: ',',
    // A guessed line ending would join the rows of a file that mixes CRLF and LF.
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  const fileProvince = [
    ...new Set(rows.map(cells => getCellText(cells, 'province'))),
  ]
    .map(findProvinceName)
    .find(Boolean);
  return rows.map(cells => parseRow(cells, fileProvince));
}
