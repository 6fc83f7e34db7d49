import {
  convertGeocentricToGeodetic,
  convertGeocentricToGeographic,
  convertGeodeticToGeocentric,
  convertGeographicToGeocentric,
} from './geocentric';
import {applyHelmert, applyInverseHelmert} from './helmert';
import {WGS84_TO_PRS92} from './parameters';
import {unprojectGridPosition} from './projection';
import type {
  GeodeticPosition,
  GeographicPosition,
  GridPosition,
  Zone,
} from './types';

const {wgs84Ellipsoid, prs92Ellipsoid} = WGS84_TO_PRS92;

export function transformWgs84ToPrs92(
  position: GeodeticPosition,
): GeodeticPosition {
  return convertGeocentricToGeodetic(
    applyHelmert(convertGeodeticToGeocentric(position, wgs84Ellipsoid)),
    prs92Ellipsoid,
  );
}

export function transformPrs92ToWgs84(
  position: GeodeticPosition,
): GeodeticPosition {
  return convertGeocentricToGeodetic(
    applyInverseHelmert(convertGeodeticToGeocentric(position, prs92Ellipsoid)),
    wgs84Ellipsoid,
  );
}

/**
 * For a position with no height, which is taken to lie on the ellipsoid; each
 * 1,000 m of real height moves the result by about 4 cm. A Luzon 1911 position
 * gets the PRS92 parameters, so its result is approximate (typically 2–20 m).
 */
export function convertLocalToWgs84(
  position: GeographicPosition,
): GeographicPosition {
  return convertGeocentricToGeographic(
    applyInverseHelmert(
      convertGeographicToGeocentric(position, 0, prs92Ellipsoid),
    ),
    wgs84Ellipsoid,
  );
}

/** The inverse of `convertLocalToWgs84`. */
export function convertWgs84ToLocal(
  position: GeographicPosition,
): GeographicPosition {
  // The first pass finds the WGS84 height of the Clarke 1866 surface.
  const {height} = transformWgs84ToPrs92({...position, height: 0});
  const {latitude, longitude} = transformWgs84ToPrs92({
    ...position,
    height: -height,
  });
  return {latitude, longitude};
}

/** Height and Luzon 1911 are treated as in `convertLocalToWgs84`. */
export function convertGridToWgs84(
  position: GridPosition,
  zone: Zone,
): GeographicPosition {
  return convertLocalToWgs84(unprojectGridPosition(position, zone));
}
