/** About 7 cm per pixel: monuments 4 m apart get a pin each. */
export const MAX_ZOOM = 21;

/** Along a parallel, in Web Mercator with 256-pixel tiles. */
export function computePixelsPerDegree(zoom: number): number {
  return (256 * 2 ** zoom) / 360;
}
