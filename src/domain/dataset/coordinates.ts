import {
  type GeographicPosition,
  type GridPosition,
  type Zone,
  convertGeographicToGrid,
  unprojectGridPosition,
} from '@/domain/geodesy';

export interface PointCoordinates extends GridPosition, GeographicPosition {
  zone: Zone;
}

/** 1e-12° is fine enough not to alter seconds that are shown to 5 decimals. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e12) / 1e12;
}

/** 0.01 mm is one digit finer than the highest decimals setting. */
function roundMetres(metres: number): number {
  return Math.round(metres * 1e5) / 1e5;
}

export function deriveFromGrid(
  grid: GridPosition,
  zone: Zone,
): PointCoordinates {
  const {latitude, longitude} = unprojectGridPosition(grid, zone);
  return {
    zone,
    easting: grid.easting,
    northing: grid.northing,
    latitude: roundDegrees(latitude),
    longitude: roundDegrees(longitude),
  };
}

export function deriveFromGeographic(
  position: GeographicPosition,
  zone: Zone,
): PointCoordinates {
  const {easting, northing} = convertGeographicToGrid(position, zone);
  return {
    zone,
    easting: roundMetres(easting),
    northing: roundMetres(northing),
    latitude: roundDegrees(position.latitude),
    longitude: roundDegrees(position.longitude),
  };
}

/** Returns the distance in metres from the grid pair to the projected geographic pair. */
export function computePairDiscrepancy(coordinates: PointCoordinates): number {
  const projected = convertGeographicToGrid(coordinates, coordinates.zone);
  return Math.hypot(
    projected.easting - coordinates.easting,
    projected.northing - coordinates.northing,
  );
}
