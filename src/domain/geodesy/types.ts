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

/** How the grid differs from the ellipsoid at one position. */
export interface GridFactors {
  /** Positive east of the central meridian: grid bearing = true bearing − convergence. */
  convergenceDeg: number;
  /** Grid distance divided by ellipsoidal distance. */
  pointScale: number;
}

/** Both limits are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

/** `error` is worded for the user. */
export type ParseResult<Value = number> = {value: Value} | {error: string};

/** One position as copied or pasted text states it. An unstated part is absent. */
export interface CoordinateSet {
  datum?: Datum;
  /** The position was transformed between Luzon 1911 and WGS84. */
  isApproximate?: boolean;
  /** The position derives from a generated sample point, not from a monument. */
  isSample?: boolean;
  zone?: Zone;
  grid?: GridPosition;
  geographic?: GeographicPosition;
  /** Metres above the ellipsoid. */
  height?: number;
}
