import {
  type GeographicPosition,
  type GridPosition,
  computeDistanceAndAzimuth,
  convertGridToWgs84,
  normalizeAzimuth,
} from '@/domain/geodesy';

import {EXACT_MISCLOSURE, computeCourseBetween} from '../traverse';
import type {LotComputation, TiePoint} from '../types';

/** The tie point, or a corner by its number, counted from 1. */
type LotPointId = 'tiePoint' | number;

export interface StakeOutLine {
  target: LotPointId;
  /** Null when the target is too near to have a direction. */
  bearingDeg: number | null;
  /** Metres. */
  distance: number;
}

function listLotPoints(
  tiePosition: GridPosition | null,
  corners: readonly GridPosition[],
): {id: LotPointId; position: GridPosition}[] {
  const cornerPoints = corners.map((position, index) => ({
    id: index + 1,
    position,
  }));
  return tiePosition
    ? [{id: 'tiePoint', position: tiePosition}, ...cornerPoints]
    : cornerPoints;
}

/**
 * Returns the line from `station` to each other point of the lot, or no lines
 * if the lot has no such station. Bearings are on the lot's bearing basis, so a
 * line along the boundary reads as its course does.
 */
export function computeStakeOutFromStation(
  {tiePointOffset, corners, rotationDeg}: LotComputation,
  station: LotPointId,
): StakeOutLine[] {
  const points = listLotPoints(tiePointOffset, corners);
  const origin = points.find(({id}) => id === station);
  if (!origin) {
    return [];
  }
  return points
    .filter(point => point !== origin)
    .map(({id, position}) => {
      const {bearingDeg, distance} = computeCourseBetween(
        origin.position,
        position,
      );
      return {
        target: id,
        bearingDeg:
          distance < EXACT_MISCLOSURE
            ? null
            : normalizeAzimuth(bearingDeg - rotationDeg),
        distance,
      };
    });
}

/**
 * Returns the line from a WGS84 `fix` to the tie point and each corner.
 * Bearings are from true north. A target within `fix.accuracy` metres has none.
 */
export function computeStakeOutFromFix(
  tiePoint: TiePoint,
  {gridCorners}: LotComputation,
  fix: GeographicPosition & {accuracy: number},
): StakeOutLine[] {
  return listLotPoints(tiePoint, gridCorners ?? []).map(({id, position}) => {
    const {azimuthDeg, distance} = computeDistanceAndAzimuth(
      fix,
      convertGridToWgs84(position, tiePoint.zone),
    );
    return {
      target: id,
      bearingDeg: distance > fix.accuracy ? azimuthDeg : null,
      distance,
    };
  });
}
