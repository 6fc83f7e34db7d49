export const RADIANS_PER_DEGREE = Math.PI / 180;
export const SECONDS_PER_DEGREE = 3600;

/** Returns the equal azimuth in [0, 360). */
export function normalizeAzimuth(azimuthDeg: number): number {
  const remainder = azimuthDeg % 360;
  return remainder > 0 ? remainder : (remainder + 360) % 360;
}
