import type {GridPosition} from '@/domain/geodesy';

import type {Closure, Course} from '../types';

/**
 * Compass (Bowditch) rule: moves each corner against the misclosure, in
 * proportion to its distance from corner 1 along the boundary.
 */
export function adjustByCompassRule(
  courses: readonly Course[],
  {corners, endPoint, perimeter}: Closure,
): GridPosition[] {
  let traversedDistance = 0;
  return corners.map((corner, index) => {
    const fraction = traversedDistance / perimeter;
    traversedDistance += courses[index]?.distance ?? 0;
    return {
      easting: corner.easting - fraction * endPoint.easting,
      northing: corner.northing - fraction * endPoint.northing,
    };
  });
}
