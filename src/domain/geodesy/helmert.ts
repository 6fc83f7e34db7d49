import {RADIANS_PER_DEGREE, SECONDS_PER_DEGREE} from './angles';
import type {GeocentricPosition} from './geocentric';
import {WGS84_TO_PRS92} from './parameters';

const {translation, rotationArcSeconds, scalePpm} = WGS84_TO_PRS92;
const RADIANS_PER_SECOND = RADIANS_PER_DEGREE / SECONDS_PER_DEGREE;
const RX = rotationArcSeconds.x * RADIANS_PER_SECOND;
const RY = rotationArcSeconds.y * RADIANS_PER_SECOND;
const RZ = rotationArcSeconds.z * RADIANS_PER_SECOND;
const SCALE = 1 + scalePpm * 1e-6;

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

// The inverse matrix, by row and column. For the skew matrix K of the rotation
// vector r, (I − K)⁻¹ = (I + K + r rᵀ) / (1 + |r|²).
const INVERSE_SCALE = 1 / (SCALE * (1 + RX * RX + RY * RY + RZ * RZ));
const XX = INVERSE_SCALE * (RX * RX + 1);
const XY = INVERSE_SCALE * (RX * RY - RZ);
const XZ = INVERSE_SCALE * (RX * RZ + RY);
const YX = INVERSE_SCALE * (RY * RX + RZ);
const YY = INVERSE_SCALE * (RY * RY + 1);
const YZ = INVERSE_SCALE * (RY * RZ - RX);
const ZX = INVERSE_SCALE * (RZ * RX - RY);
const ZY = INVERSE_SCALE * (RZ * RY + RX);
const ZZ = INVERSE_SCALE * (RZ * RZ + 1);

/**
 * PRS92 to WGS84: the exact inverse of `applyHelmert`. Negating the seven
 * parameters instead would leave up to 5.6 mm in a round trip.
 */
export function applyInverseHelmert(
  position: GeocentricPosition,
): GeocentricPosition {
  const x = position.x - translation.x;
  const y = position.y - translation.y;
  const z = position.z - translation.z;
  return {
    x: XX * x + XY * y + XZ * z,
    y: YX * x + YY * y + YZ * z,
    z: ZX * x + ZY * y + ZZ * z,
  };
}
