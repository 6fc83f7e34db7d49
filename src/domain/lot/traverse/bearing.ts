import {normalizeAzimuth} from '@/domain/geodesy';

export const QUADRANTS = ['NE', 'SE', 'SW', 'NW'] as const;

export type Quadrant = (typeof QUADRANTS)[number];

interface QuadrantBearing {
  quadrant: Quadrant;
  /** Degrees from the meridian, in [0, 90]. */
  angleDeg: number;
}

/** Clockwise from north: entry i has azimuth 90 × i. */
export const CARDINAL_NAMES = ['North', 'East', 'South', 'West'] as const;

export function reverseBearing(bearingDeg: number): number {
  return normalizeAzimuth(bearingDeg + 180);
}

export function convertQuadrantToAzimuth({
  quadrant,
  angleDeg,
}: QuadrantBearing): number {
  const meridianDeg = quadrant.startsWith('N') ? 0 : 180;
  const isClockwise = quadrant === 'NE' || quadrant === 'SW';
  return normalizeAzimuth(meridianDeg + (isClockwise ? angleDeg : -angleDeg));
}

export function convertAzimuthToQuadrant(bearingDeg: number): QuadrantBearing {
  const azimuthDeg = normalizeAzimuth(bearingDeg);
  if (azimuthDeg <= 90) {
    return {quadrant: 'NE', angleDeg: azimuthDeg};
  }
  if (azimuthDeg <= 180) {
    return {quadrant: 'SE', angleDeg: 180 - azimuthDeg};
  }
  if (azimuthDeg < 270) {
    return {quadrant: 'SW', angleDeg: azimuthDeg - 180};
  }
  return {quadrant: 'NW', angleDeg: 360 - azimuthDeg};
}
