import {normalizeSymbols} from '../normalizeSymbols';
import type {Zone} from '../types';
import {findBarePair} from './findCoordinatePair';
import type {AxisTexts} from './types';

/** Also splits a CAD program's `X = … Y = …`, whose letters do not say which axis is east. */
export const SPREADSHEET_SEPARATOR = /[\t;]|\b[XYZ] ?[:=]/i;

const COORDINATE_HEADER = /^[NE]\b|northing|easting|\blat|\blon|\blng/i;
/** Excludes a point number, a zone and an elevation, which have fewer digits. */
const COORDINATE_CELL = /\d{3}[ ,]?\d{3}|\d[.,]\d{4}|\d\s?°|\d[ -]\d\d?[ -]\d/;
/** Empty, or whole degrees whose minutes and seconds are in other cells. */
const INCOMPLETE_CELL = /^\D*$|^\D*\d{1,3}\D*$/;

/** Only the first position is read, so a few lines suffice. */
const MAX_LINE_COUNT = 10;
const MAX_CELL_COUNT = 100;

/** Rewrites spreadsheet rows under a header as labelled text. Other text is returned unchanged. */
export function labelTableCells(text: string): string {
  const [headers = [], ...rows] = text
    .split('\n', MAX_LINE_COUNT)
    .map(line => line.split('\t', MAX_CELL_COUNT));
  const coordinateCells = headers.flatMap((header, index) =>
    COORDINATE_HEADER.test(header) ? (rows[0]?.[index] ?? '') : [],
  );
  if (
    coordinateCells.length < 2 ||
    coordinateCells.some(cell => INCOMPLETE_CELL.test(cell)) ||
    headers.some(header => /\d[.,°]|\d{5}|\d[ -]\d/.test(header))
  ) {
    return text;
  }
  return rows
    .flatMap(cells =>
      cells.map((cell, index) => `${headers[index]?.trim() ?? ''} ${cell}`),
    )
    .join('; ');
}

function findPairInRow(line: string, separator: RegExp, zone?: Zone) {
  const cells = line
    .split(separator, MAX_CELL_COUNT)
    .map(normalizeSymbols)
    .filter(cell => cell !== '');
  // One element for each coordinate cell: the pair that it starts, or null.
  const [pair = null, ...laterPairs] = cells.flatMap((cell, index) => {
    if (!COORDINATE_CELL.test(cell)) {
      return [];
    }
    const nextCell = cells[index + 1] ?? '';
    return COORDINATE_CELL.test(nextCell)
      ? findBarePair(`${cell};${nextCell}`, zone)
      : null;
  });
  // A single-line field joins pasted rows, so a later pair can be another point's.
  return laterPairs.some(Boolean)
    ? {
        error:
          'The text has more than one pair of coordinates. Copy the two cells of one pair',
      }
    : pair;
}

/** Finds an unlabelled pair in adjacent cells, as in a total station's `P,N,E,Z,D` row. */
export function findCellPair(
  text: string,
  separator: RegExp,
  zone?: Zone,
): AxisTexts | {error: string} | null {
  const [pair = null, nextPair] = text
    .split('\n', MAX_LINE_COUNT)
    .flatMap(line => findPairInRow(line, separator, zone) ?? []);
  return pair && 'texts' in pair
    ? {...pair, hasMorePositions: nextPair !== undefined}
    : pair;
}
