import {type CsvRow, trimCell} from './cells';
import {findField, isCoordinateHeader, normalizeHeader} from './columns';

const UNSUPPORTED_SYSTEM_WORDS =
  /wgs(?:19)?84|utm|local|plane|(?:zone)?5[0-2][npq]?/g;
/** Digits other than the year in the name of a datum. */
const NUMBER_PATTERN = /(?<!(?:prs|wgs|luzon)\W?\d*)\d/i;
const ANGLE_WORD = /\b(?:lat|lon)/i;

/** Whether `label` only names a coordinate system, as `WGS84` and `PTM / PRS92 Coordinates` do. */
function isSystemLabel(label: string): boolean {
  return (
    /[a-z]{3}/i.test(label) &&
    normalizeHeader(label).replace(UNSUPPORTED_SYSTEM_WORDS, '') === ''
  );
}

/** A spreadsheet saves a merged cell as its text, then empty cells. */
function getSpanningText(cells: string[], index: number): string {
  return (
    cells
      .slice(0, index + 1)
      .filter(Boolean)
      .pop() ?? ''
  );
}

/** Returns the label in `upper` that names the system of the coordinate column at `index`, or empty text. */
function getSystemLabel(upper: string[], lower: string[], index: number) {
  const label = getSpanningText(upper, index);
  if (!isSystemLabel(label) || !isCoordinateHeader(lower[index] ?? '')) {
    return '';
  }
  const spannedHeaders = lower.filter(
    (header, columnIndex) =>
      isCoordinateHeader(header) &&
      getSpanningText(upper, columnIndex) === label,
  );
  // A label over half a pair is a title that contains the separator.
  return spannedHeaders.length % 2 === 0 ? label : '';
}

/** Adds the row above: `WGS84` over `Latitude`, `Latitude` over `D`, or `Elev` over `(m)` or an empty cell. */
function addGroupLabels(upper: string[], headers: string[]): string[] {
  return headers.map((header, index) => {
    const upperCell = upper[index] ?? '';
    // A zone column belongs to the pair before it.
    const pairIndex = findField(header) === 'zone' ? index - 1 : index;
    const label =
      isCoordinateHeader(upperCell) || normalizeHeader(header) === ''
        ? upperCell
        : getSystemLabel(upper, headers, pairIndex);
    return `${label} ${header}`.trim();
  });
}

/** Adds the row below: `(m)` under `Easting`, `Deg` under `Latitude`, or `Northing` under `UTM`. */
function addSubheaders(headers: string[], lower: string[]): string[] {
  const length = Math.max(headers.length, lower.length);
  return Array.from({length}, (_, index) => {
    const subheader = lower[index];
    return subheader
      ? `${getSpanningText(headers, index)} ${subheader}`.trim()
      : (headers[index] ?? '');
  });
}

function isSubheaderRow(headers: string[], cells: string[]): boolean {
  return (
    !cells.some(cell => NUMBER_PATTERN.test(cell)) &&
    cells.some((cell, index) => {
      const header = headers[index] ?? '';
      return (
        cell &&
        cell !== header &&
        (!header || isCoordinateHeader(header) || ANGLE_WORD.test(header))
      );
    })
  );
}

/**
 * Splits `rows` around the header at `headerIndex`, which may continue on the
 * row above it and the row below it.
 */
export function splitAtHeader(rows: CsvRow[], headerIndex: number) {
  const getCells = (index: number) => rows[index]?.cells.map(trimCell) ?? [];
  const upper = getCells(headerIndex - 1);
  const main = getCells(headerIndex);
  const lower = getCells(headerIndex + 1);
  const hasSubheaders = isSubheaderRow(main, lower);
  const headers = addGroupLabels(upper, main);
  const groupLabels = main.map((_, index) =>
    getSystemLabel(upper, main, index),
  );
  const isBodyCell = (cell: string, index: number) => {
    const text = trimCell(cell);
    return (
      text !== '' &&
      text !== main[index] &&
      text !== groupLabels[index] &&
      !(hasSubheaders && text === lower[index])
    );
  };

  return {
    headers: hasSubheaders ? addSubheaders(headers, lower) : headers,
    titleRows: rows.slice(0, headerIndex).map(row => ({
      ...row,
      cells: row.cells.filter(cell => !groupLabels.includes(cell.trim())),
    })),
    // Joined files and printed reports repeat the header.
    bodyRows: rows
      .slice(headerIndex + (hasSubheaders ? 2 : 1))
      .filter(({cells}) => cells.some(isBodyCell)),
  };
}
