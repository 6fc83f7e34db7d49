/** Philippine Transverse Mercator zone, I to V. */
export type Zone = 1 | 2 | 3 | 4 | 5;

/** A datum on the Clarke 1866 ellipsoid, which has PTM grid coordinates. */
export type LocalDatum = 'PRS92' | 'Luzon 1911';

export type Datum = LocalDatum | 'WGS84';

export type AngleFormat = 'decimal' | 'dms';

/** Degrees, positive north and east. */
export interface GeographicPosition {
  latitude: number;
  longitude: number;
}

export interface GeodeticPosition extends GeographicPosition {
  /** Metres above the ellipsoid. This is not an elevation. */
  height: number;
}

/** Metres on a plane. */
export interface GridPosition {
  easting: number;
  northing: number;
}
