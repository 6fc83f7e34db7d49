import {alea} from 'seedrandom';

import {
  computeCourseBetween,
  computeCourseOffset,
  createLotCourse,
  roundBearing,
} from '@/domain/lot/traverse';
import type {LotCourse} from '@/domain/lot/types';

/** Metres. */
const TYPICAL_DISTANCE = 30;

/** Returns an irregular boundary that closes, rounded to minutes and centimetres as on a title. */
export function generateBoundary(
  courseCount: number,
  seed = 'boundary',
): LotCourse[] {
  const random = alea(seed);
  const meanRadius = TYPICAL_DISTANCE * (1 + courseCount / (2 * Math.PI));
  const phaseRad = 2 * Math.PI * random();
  const corners = Array.from({length: courseCount}, (_, index) => {
    const angleRad = (2 * Math.PI * (index + 0.8 * random())) / courseCount;
    const variation =
      0.2 * Math.sin(3 * angleRad) + 0.08 * Math.sin(11 * angleRad);
    return computeCourseOffset({
      bearingDeg: ((angleRad + phaseRad) * 180) / Math.PI,
      distance: meanRadius * (1 + variation) + TYPICAL_DISTANCE * random(),
    });
  });
  return corners.map((corner, index) => {
    const {bearingDeg, distance} = computeCourseBetween(
      corner,
      corners[(index + 1) % courseCount] ?? corner,
    );
    return createLotCourse(
      {
        bearingDeg: roundBearing(bearingDeg, 'minute'),
        distance: Number(distance.toFixed(2)),
      },
      `course-${index}`,
    );
  });
}
