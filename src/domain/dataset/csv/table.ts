import Papa from 'papaparse';

import {type ParseResult, formatNumber} from '@/domain/geodesy';

import {type ColumnLayout, type PointField, matchColumns} from './columns';

const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTES * 1024 * 1024;
export const CSV_TOO_LARGE = `The file is larger than ${MAX_CSV_MEGABYTES} MB. Split it into smaller files.`;
const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 300;
const MAX_TITLE_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];

/** What people and exporters write in a cell that has no value. */
const EMPTY_MARKERS = new Set([
  '-',
  '--',
  '–',
  '—',
  'n/a',
  '#n/a',
  'na',
  'null',
]);

export interface CsvRow {
  /** 1-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export interface PointTable extends ColumnLayout {
  /** Cells in the header row. */
  columnCount: number;
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** Returns the trimmed text of a cell; empty if the row or the table has no such value. */
export function getCellText(table: PointTable, row: CsvRow, field: PointField) {
  const index = table.indexByField[field];
  const text = index === undefined ? '' : (row.cells[index]?.trim() ?? '');
  return text && EMPTY_MARKERS.has(text.toLowerCase()) ? '' : text;
}

/** Returns the row and delimiter that give the most known column names. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_TITLE_ROW_COUNT + 1,
    }).data.map((cells, rowIndex) => {
      const layout = matchColumns(
        cells.slice(0, MAX_COLUMN_COUNT).map(cell => cell.trim()),
      );
      const fieldCount = Object.keys(layout.indexByField).length;
      return {delimiter, rowIndex, cells, layout, fieldCount};
    }),
  );
  const maxFieldCount = Math.max(2, ...candidates.map(row => row.fieldCount));
  return candidates.find(row => row.fieldCount === maxFieldCount);
}

function validateLayout(layout: ColumnLayout): string | null {
  const hasField = (field: PointField) => field in layout.indexByField;
  const [firstHeader, secondHeader] = layout.ambiguousHeaders;
  if (firstHeader) {
    return `The columns “${firstHeader}” and “${secondHeader}” name the same thing. Remove or rename one.`;
  }
  if (layout.headerDatums.length > 1) {
    return 'The coordinate columns name different datums. Keep those of one datum.';
  }
  if (!hasField('monumentId')) {
    return 'No column holds the monument ID. Name that column “Monument ID”.';
  }
  return (hasField('easting') && hasField('northing')) ||
    (hasField('latitude') && hasField('longitude'))
    ? null
    : 'The file needs the columns “Easting” and “Northing”, or “Latitude” and “Longitude”, on PRS92 or Luzon 1911. WGS84, UTM and local plane columns are not read.';
}

function splitRows(text: string, delimiter: string): ParseResult<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let error: string | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({data: cells, errors}, parser) => {
      const content = cells.join('');
      // Empty title rows are kept, so that the header stays at its row index.
      if (rows.length <= MAX_TITLE_ROW_COUNT || content.trim()) {
        rows.push({lineNumber, cells});
      }
      if (errors.length > 0) {
        error = `Line ${lineNumber} has a quotation mark that is not closed. Correct it, or save the file again from a spreadsheet.`;
      } else if (rows.length > MAX_ROW_COUNT) {
        error = `The file has more than ${formatNumber(MAX_ROW_COUNT, 0, ',')} rows. Split it into smaller files.`;
      }
      if (error) {
        parser.abort();
      }
      lineNumber += content.split('\n').length;
    },
  });
  return error ? {error} : {value: rows};
}

/**
 * Finds the header and the data rows of a control point list. `fileText` is
 * the file decoded as UTF-8, with U+FFFD for each invalid sequence.
 */
export function parsePointTable(fileText: string): ParseResult<PointTable> {
  if (fileText.includes('\uFFFD') || fileText.includes('\0')) {
    return {
      error:
        'The file is not UTF-8 text. In Excel, choose Save As and the type “CSV UTF-8”; in Google Sheets, choose Download and CSV.',
    };
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) {
    return {
      error:
        'No row names the columns. Add one above the points, such as “Monument ID, Easting, Northing”.',
    };
  }
  const layoutError = validateLayout(header.layout);
  const allRows = layoutError
    ? {error: layoutError}
    : splitRows(text, header.delimiter);
  if ('error' in allRows) {
    return allRows;
  }

  // Joined files and printed reports repeat the header.
  const rows = allRows.value
    .slice(header.rowIndex + 1)
    .filter(({cells}) =>
      cells.some((cell, index) => cell.trim() && cell !== header.cells[index]),
    );
  return rows.length === 0
    ? {error: 'The file has no points below its column names.'}
    : {value: {...header.layout, columnCount: header.cells.length, rows}};
}
