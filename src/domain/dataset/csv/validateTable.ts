import {parseCoordinate, validateGridPosition} from '@/domain/geodesy';

import {type CsvRow, getAngleText, getCellText, trimCell} from './cells';
import {
  COORDINATE_FIELDS,
  type ColumnLayout,
  type PointField,
  findField,
  getHeader,
  normalizeHeader,
} from './columns';

export const MISSING_COORDINATE_COLUMNS =
  'The file needs the columns “Easting” and “Northing” in metres, or “Latitude” and “Longitude”, on PRS92 or Luzon 1911. WGS84, UTM and local plane columns are not read.';

/** Returns the error for headers that lack a required column or name one twice, or null. */
export function validateLayout(layout: ColumnLayout): string | null {
  const hasField = (field: PointField) => field in layout.indexByField;
  const [firstHeader, secondHeader] = layout.ambiguousHeaders;
  if (firstHeader) {
    return `The columns “${firstHeader}” and “${secondHeader}” name the same thing. Remove one, or add its system to its name, as in “WGS84 Latitude” or “UTM Easting”.`;
  }
  if (!hasField('monumentId')) {
    return 'No column holds the monument ID. Name that column “Monument ID”.';
  }
  return (hasField('easting') && hasField('northing')) ||
    (hasField('latitude') && hasField('longitude'))
    ? null
    : MISSING_COORDINATE_COLUMNS;
}

/** Returns the error for a second table whose coordinate columns differ from those of the first, or null. */
export function validateTextRows(
  layout: ColumnLayout,
  textRows: CsvRow[],
): string | null {
  const namesOtherColumn = (cell: string, index: number) => {
    const field = findField(cell);
    return (
      COORDINATE_FIELDS.some(
        axis => axis === field && layout.indexByField[axis] !== index,
      ) ||
      (!field &&
        /lat|lon|north|east/i.test(cell) &&
        COORDINATE_FIELDS.some(axis => layout.indexByField[axis] === index))
    );
  };
  const headerRow = textRows.find(
    row => row.cells.map(trimCell).filter(namesOtherColumn).length >= 2,
  );
  return headerRow
    ? `Line ${headerRow.lineNumber} starts a table with other columns. Put each table in its own file.`
    : null;
}

function isValidIfSwapped(layout: ColumnLayout, row: CsvRow): boolean {
  const x = parseCoordinate('northing', getCellText(layout, row, 'easting'));
  const y = parseCoordinate('easting', getCellText(layout, row, 'northing'));
  return (
    'value' in x &&
    'value' in y &&
    !validateGridPosition({northing: x.value, easting: y.value})
  );
}

/** Returns the error for columns whose values would read as plausible wrong positions, or null. */
export function validateNotation(
  layout: ColumnLayout,
  pointRows: CsvRow[],
): string | null {
  const getAngles = (row: CsvRow) => [
    getAngleText(layout, row, 'latitude'),
    getAngleText(layout, row, 'longitude'),
  ];
  const holdsForMostRows = (predicate: (row: CsvRow) => boolean) =>
    pointRows.filter(predicate).length > pointRows.length / 2;

  // South of 9° N, a northing is small enough to pass for an easting.
  if (
    normalizeHeader(getHeader(layout, 'easting')) === 'x' &&
    holdsForMostRows(row => isValidIfSwapped(layout, row))
  ) {
    return 'Column X could hold the northings of these points. Rename X and Y to “Easting” and “Northing”, whichever each holds.';
  }
  if (
    /dms/i.test(getHeader(layout, 'latitude')) &&
    holdsForMostRows(row =>
      getAngles(row).some(text => /^\d+[.,]\d+$/.test(text)),
    )
  ) {
    return 'The DMS columns hold single numbers. Write each angle like 14 26 51.19, or remove “DMS” from the names if they are decimal degrees.';
  }
  if (
    layout.ignoredHeaders.length > 0 &&
    holdsForMostRows(row => getAngles(row).every(text => /^\d+°?$/.test(text)))
  ) {
    return 'The latitudes and longitudes are whole degrees. Put the minutes and seconds directly after each, in columns named “Min” and “Sec”.';
  }
  return null;
}
