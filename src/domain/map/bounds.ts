import type {GeographicPosition} from '@/domain/geodesy';

import type {Bounds} from './messages';

/** The islands from Tawi-Tawi to Batanes. */
export const COUNTRY_BOUNDS: Bounds = {
  south: 4.6,
  west: 116.9,
  north: 21.1,
  east: 126.6,
};

/** The extent of the bundled land. The map cannot be moved beyond it. */
export const REGION_BOUNDS: Bounds = {
  south: -8,
  west: 100,
  north: 32,
  east: 144,
};

export function createPositionBounds({
  latitude,
  longitude,
}: GeographicPosition): Bounds {
  return {south: latitude, west: longitude, north: latitude, east: longitude};
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}

/** `positions` must not be empty. */
export function computeBounds(
  positions: readonly GeographicPosition[],
): Bounds {
  return positions.map(createPositionBounds).reduce(mergeBounds);
}

export function getBoundsCenter(bounds: Bounds): GeographicPosition {
  return {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: (bounds.west + bounds.east) / 2,
  };
}

export function padBounds(bounds: Bounds, marginDeg: number): Bounds {
  return {
    south: bounds.south - marginDeg,
    west: bounds.west - marginDeg,
    north: bounds.north + marginDeg,
    east: bounds.east + marginDeg,
  };
}

export function isInBounds(
  {latitude, longitude}: GeographicPosition,
  {south, west, north, east}: Bounds,
): boolean {
  return (
    latitude >= south &&
    latitude <= north &&
    longitude >= west &&
    longitude <= east
  );
}
