import {RADIANS_PER_DEGREE, SECONDS_PER_DEGREE} from './angles';
import type {GeocentricPosition} from './geocentric';
import {WGS84_TO_PRS92} from './parameters';

const {translation, rotationArcSeconds, scalePpm} = WGS84_TO_PRS92;
const RADIANS_PER_SECOND = RADIANS_PER_DEGREE / SECONDS_PER_DEGREE;
const RX = rotationArcSeconds.x * RADIANS_PER_SECOND;
const RY = rotationArcSeconds.y * RADIANS_PER_SECOND;
const RZ = rotationArcSeconds.z * RADIANS_PER_SECOND;
const SCALE = 1 + scalePpm * 1e-6;
const INVERSE_SCALE = 1 / (SCALE * (1 + RX * RX + RY * RY + RZ * RZ));

/** WGS84 to PRS92: the coordinate-frame rotation, EPSG method 9607. */
export function applyHelmert({
  x,
  y,
  z,
}: GeocentricPosition): GeocentricPosition {
  return {
    x: translation.x + SCALE * (x + RZ * y - RY * z),
    y: translation.y + SCALE * (y + RX * z - RZ * x),
    z: translation.z + SCALE * (z + RY * x - RX * y),
  };
}

/**
 * PRS92 to WGS84: the exact inverse of `applyHelmert`. For the skew matrix K of
 * the rotation vector r, (I − K)⁻¹ = (I + K + r rᵀ) / (1 + |r|²). Negating the
 * seven parameters instead would leave up to 5.6 mm in a round trip.
 */
export function applyInverseHelmert(
  position: GeocentricPosition,
): GeocentricPosition {
  const x = position.x - translation.x;
  const y = position.y - translation.y;
  const z = position.z - translation.z;
  const dotProduct = RX * x + RY * y + RZ * z;
  return {
    x: INVERSE_SCALE * (x - RZ * y + RY * z + RX * dotProduct),
    y: INVERSE_SCALE * (y - RX * z + RZ * x + RY * dotProduct),
    z: INVERSE_SCALE * (z - RY * x + RX * y + RZ * dotProduct),
  };
}
