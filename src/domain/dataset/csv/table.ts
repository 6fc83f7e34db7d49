import Papa from 'papaparse';

import {type ParseResult, formatNumber} from '@/domain/geodesy';

import {type FileReferenceSystem, readFileReferenceSystem} from './annotations';
import {type CsvRow, type CsvTable, hasCoordinates} from './cells';
import {matchColumns} from './columns';
import {splitAtHeader} from './header';
import {describeMissingHeader} from './missingHeader';
import {
  validateLayout,
  validateNotation,
  validateTextRows,
} from './validateTable';

const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTES * 1024 * 1024;
export const CSV_TOO_LARGE = `The file is larger than ${MAX_CSV_MEGABYTES} MB. Split it into smaller files.`;
const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 300;
const MAX_TITLE_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
/** A column has one notation, so its first rows show it. */
const NOTATION_SAMPLE_ROW_COUNT = 1000;
/** A row with more values and no coordinates is an incomplete point, not a heading or a footer. */
const MAX_ANNOTATION_CELL_COUNT = 3;

export type PointTable = CsvTable & FileReferenceSystem;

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
      // A point's name and code can be column names too, as in `P,…,D`.
      const fieldCount = cells.some(cell => /^\s*\d{5}/.test(cell))
        ? 0
        : Object.keys(layout.indexByField).length;
      return {delimiter, rowIndex, fieldCount};
    }),
  );
  const maxFieldCount = Math.max(2, ...candidates.map(row => row.fieldCount));
  return candidates.find(row => row.fieldCount === maxFieldCount);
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
      } else if (cells.length > MAX_COLUMN_COUNT) {
        error = `Line ${lineNumber} has more than ${MAX_COLUMN_COUNT} columns. Delete those that are empty or not needed.`;
      }
      if (error) {
        parser.abort();
      }
      lineNumber += content.includes('\n') ? content.split('\n').length : 1;
    },
  });
  return error ? {error} : {value: rows};
}

function isAnnotation({cells}: CsvRow): boolean {
  return cells.filter(cell => cell.trim()).length <= MAX_ANNOTATION_CELL_COUNT;
}

function createTable(
  allRows: CsvRow[],
  headerIndex: number,
): ParseResult<PointTable> {
  const {headers, titleRows, bodyRows} = splitAtHeader(allRows, headerIndex);
  const table = {...matchColumns(headers), rows: bodyRows};
  const pointRows: CsvRow[] = [];
  const textRows: CsvRow[] = [];
  bodyRows.forEach(row =>
    (hasCoordinates(table, row) ? pointRows : textRows).push(row),
  );

  const error =
    validateLayout(table) ??
    validateTextRows(table, textRows) ??
    validateNotation(table, pointRows.slice(0, NOTATION_SAMPLE_ROW_COUNT));
  if (error || bodyRows.length === 0) {
    return {error: error ?? 'The file has no points below its column names.'};
  }

  const firstLineNumber = pointRows[0]?.lineNumber ?? 0;
  const lastLineNumber = pointRows[pointRows.length - 1]?.lineNumber ?? 0;
  const isBetweenPoints = ({lineNumber}: CsvRow) =>
    lineNumber > firstLineNumber && lineNumber < lastLineNumber;
  const annotationRows = [...titleRows, ...textRows.filter(isAnnotation)];
  const system = readFileReferenceSystem(table, {
    fileRows: annotationRows.filter(row => !isBetweenPoints(row)),
    sectionRows: annotationRows.filter(isBetweenPoints),
  });
  return 'error' in system ? system : {value: {...table, ...system.value}};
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
    return {error: describeMissingHeader(text)};
  }
  const rows = splitRows(text, header.delimiter);
  return 'error' in rows ? rows : createTable(rows.value, header.rowIndex);
}
