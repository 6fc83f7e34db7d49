import {
  type GeographicPosition,
  type GridPosition,
  MIN_PLAUSIBLE_GRID_VALUE,
  type Zone,
  detectZone,
  formatLength,
  parseCoordinate,
  validateCoordinate,
  validateGeographicPosition,
  validateGridPosition,
} from '@/domain/geodesy';

import {
  type PointCoordinates,
  computePairDiscrepancy,
  deriveFromGeographic,
  deriveFromGrid,
  roundDegrees,
} from '../coordinates';
import type {COORDINATE_FIELDS} from './columns';
import {RowError, createCellError, unwrapCell} from './rowError';

type CoordinateCells = Record<(typeof COORDINATE_FIELDS)[number], string>;

const LABELS: CoordinateCells = {
  easting: 'Easting',
  northing: 'Northing',
  latitude: 'Latitude',
  longitude: 'Longitude',
};

/** Metres. Rounding to millimetres and to 0.00001″ gives less. */
const ROUNDING_DISCREPANCY = 0.001;
/** Metres. Allows for hand computation and for seconds rounded to 0.01″. */
const MIN_TOLERANCE = 1;
/** Metres; one second of arc. A WGS84 pair is about 200 m off, so it never passes. */
const MAX_TOLERANCE = 31;
const METRES_PER_DEGREE = 111_000;

function readAxis(cells: CoordinateCells, axis: keyof CoordinateCells): number {
  return unwrapCell(
    LABELS[axis],
    cells[axis],
    parseCoordinate(axis, cells[axis]),
  );
}

function throwIfError(error: string | null): void {
  if (error) {
    throw new RowError(error);
  }
}

function readGeographicPair(cells: CoordinateCells): GeographicPosition {
  const position = {
    latitude: roundDegrees(readAxis(cells, 'latitude')),
    longitude: roundDegrees(readAxis(cells, 'longitude')),
  };
  throwIfError(validateGeographicPosition(position));
  return position;
}

/** Returns the ground length, in metres, of the last written digit of an angle. */
function computeResolution(angleText: string): number {
  const parts = angleText.match(/\d+(?:[.,]\d+)?/g) ?? [];
  const decimalCount = parts[parts.length - 1]?.split(/[.,]/)[1]?.length ?? 0;
  return METRES_PER_DEGREE / 60 ** (parts.length - 1) / 10 ** decimalCount;
}

/** The grid pair rules. A stated geographic pair is kept only if it is just as precise. */
function reconcilePairs(
  grid: GridPosition,
  zone: Zone,
  cells: CoordinateCells,
) {
  const {easting, northing} = grid;
  const {latitude, longitude} = readGeographicPair(cells);
  const stated = {zone, easting, northing, latitude, longitude};
  const discrepancy = computePairDiscrepancy(stated);
  if (discrepancy <= ROUNDING_DISCREPANCY) {
    return stated;
  }
  // The finer of the two counts, because spreadsheets drop trailing zeros.
  const resolution = Math.min(
    computeResolution(cells.latitude),
    computeResolution(cells.longitude),
    MAX_TOLERANCE,
  );
  if (discrepancy > Math.max(resolution, MIN_TOLERANCE)) {
    throw new RowError(
      `Latitude and longitude lie ${formatLength(discrepancy, 1)} from the easting and northing. Check the values, the zone, and that both pairs are on one datum`,
    );
  }
  return deriveFromGrid(grid, zone);
}

/** Reads either coordinate pair or both, and derives the one that is missing. */
export function readCoordinates(
  cells: CoordinateCells,
  zone: Zone | 'auto' | undefined,
): PointCoordinates {
  if (!zone) {
    throw new RowError('Zone is empty');
  }
  if (cells.easting || cells.northing) {
    if (zone === 'auto') {
      throw new RowError('Easting and northing need a zone');
    }
    const grid = {
      easting: readAxis(cells, 'easting'),
      northing: readAxis(cells, 'northing'),
    };
    throwIfError(validateGridPosition(grid, zone));
    if (grid.easting < MIN_PLAUSIBLE_GRID_VALUE) {
      throw createCellError(
        'Easting',
        cells.easting,
        'Too small. Check its thousands separator',
      );
    }
    return cells.latitude || cells.longitude
      ? reconcilePairs(grid, zone, cells)
      : deriveFromGrid(grid, zone);
  }
  const position = readGeographicPair(cells);
  const derived = deriveFromGeographic(
    position,
    zone === 'auto' ? detectZone(position.longitude) : zone,
  );
  if (validateCoordinate('easting', derived.easting)) {
    throw new RowError(
      'The position is too far from its zone to have an easting',
    );
  }
  return derived;
}

function hasDecimalComma(text: string): boolean {
  return /,\d+\D*$/.test(text) && !/^\d{3},\d{3}\b|^\d,\d{3},/.test(text);
}

/** `12,345` alone is ambiguous; the row's `coordinates` show what its comma means. */
export function readElevation(
  text: string,
  coordinates: CoordinateCells,
): number {
  const isDecimalComma =
    /^-?\d+,\d+\D*$/.test(text) &&
    Object.values(coordinates).some(hasDecimalComma);
  const elevation = unwrapCell(
    'Elevation',
    text,
    parseCoordinate('height', isDecimalComma ? text.replace(',', '.') : text),
  );
  const error = validateCoordinate('height', elevation);
  if (error) {
    throw createCellError('Elevation', text, error);
  }
  return elevation;
}
