export interface Ellipsoid {
  /** Metres. */
  semiMajorAxis: number;
  flattening: number;
  eccentricitySquared: number;
}

function createEllipsoid(semiMajorAxis: number, flattening: number): Ellipsoid {
  return {
    semiMajorAxis,
    flattening,
    eccentricitySquared: flattening * (2 - flattening),
  };
}

/** The ellipsoid of PRS92 and Luzon 1911 (EPSG:7008), defined by its two axes. */
const CLARKE_1866 = createEllipsoid(
  6378206.4,
  (6378206.4 - 6356583.8) / 6378206.4,
);

/** EPSG:7030. */
export const WGS84_ELLIPSOID = createEllipsoid(6378137, 1 / 298.257223563);

/** Philippine Transverse Mercator (EPSG:3121–3125). The latitude of origin is 0°. */
export const PTM = {
  ellipsoid: CLARKE_1866,
  scaleFactor: 0.99995,
  /** Metres. */
  falseEasting: 500_000,
  /** Metres. */
  falseNorthing: 0,
  /** Degrees east, by zone. */
  centralMeridians: {1: 117, 2: 119, 3: 121, 4: 123, 5: 125},
};

/**
 * NAMRIA's seven parameters (namria.gov.ph/prs92), in the coordinate-frame
 * convention. Read as position-vector rotations they are wrong by 8–58 m, and
 * still pass a round trip.
 */
export const WGS84_TO_PRS92 = {
  wgs84Ellipsoid: WGS84_ELLIPSOID,
  prs92Ellipsoid: CLARKE_1866,
  /** Metres. */
  translation: {x: 127.62153, y: 67.24339, z: 47.04738},
  rotationArcSeconds: {x: -3.06803, y: 4.90297, z: 1.57807},
  scalePpm: 1.06002,
};
