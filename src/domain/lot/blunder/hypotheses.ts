import type {GridPosition} from '@/domain/geodesy';

import {
  MIN_CORNER_COUNT,
  ORIGIN,
  compareArea,
  computeCourseBetween,
  computeCourseOffset,
  roundBearing,
  validateDistance,
} from '../traverse';
import type {Closure, Course} from '../types';
import {listAngleEdits, listQuadrantEdits} from './bearingEdits';
import {listDistanceEdits} from './distanceEdits';
import {
  type BearingResolution,
  CAUSE_PRIORS,
  computeArbitraryMisclosureDensity,
  computeAreaDensity,
  computeCourseDensity,
  computeMisclosureDensity,
  computeRoundingVariance,
  detectBearingResolution,
} from './likelihood';
import type {BlunderCandidate, CourseEdit} from './types';

export interface Hypothesis extends Omit<BlunderCandidate, 'probability'> {
  /** Prior probability × likelihood. */
  score: number;
}

/** A boundary as written, with the sums that let each edit be scored in constant time. */
interface WrittenBoundary extends Closure {
  courses: readonly Course[];
  declaredArea: number | null;
  resolution: BearingResolution;
  roundingVariance: number;
  /** Signed area of the corners and the end point, in m². */
  signedArea: number;
}

function subtractPositions(
  left: GridPosition,
  right: GridPosition,
): GridPosition {
  return {
    easting: left.easting - right.easting,
    northing: left.northing - right.northing,
  };
}

function computeCrossProduct(left: GridPosition, right: GridPosition): number {
  return left.easting * right.northing - left.northing * right.easting;
}

export function createWrittenBoundary(
  courses: readonly Course[],
  closure: Closure,
  declaredArea: number | null,
): WrittenBoundary {
  const {corners, endPoint} = closure;
  const resolution = detectBearingResolution(courses);
  return {
    ...closure,
    courses,
    declaredArea,
    resolution,
    roundingVariance: courses.reduce(
      (sum, course) => sum + computeRoundingVariance(course, resolution),
      0,
    ),
    signedArea: corners.reduce(
      (sum, corner, index) =>
        sum + computeCrossProduct(corner, corners[index + 1] ?? endPoint) / 2,
      0,
    ),
  };
}

/**
 * Returns the area after the corners up to `lastFixedIndex` stay and those from
 * `firstMovedIndex` move by `shift`. Equal indexes split that corner in two.
 */
function computeShiftedArea(
  {corners, endPoint, signedArea}: WrittenBoundary,
  lastFixedIndex: number,
  firstMovedIndex: number,
  shift: GridPosition,
): number {
  const fixedChord = corners[lastFixedIndex] ?? endPoint;
  const movedChord = subtractPositions(
    endPoint,
    corners[firstMovedIndex] ?? endPoint,
  );
  return Math.abs(
    signedArea +
      (computeCrossProduct(fixedChord, shift) +
        computeCrossProduct(shift, movedChord)) /
        2,
  );
}

/** A gap in the boundary leaves the area uncertain by a sliver across the lot. */
function estimateAreaUncertainty(area: number, misclosure: number): number {
  return Math.min(area, misclosure * Math.sqrt(area)) / 2;
}

function listCourseEdits(
  boundary: WrittenBoundary,
  course: Course,
  courseIndex: number,
): CourseEdit[] {
  const {courses, endPoint} = boundary;
  const offset = computeCourseOffset(course);
  // With this course in place of the written one, the lot would close exactly.
  const ideal = computeCourseBetween(endPoint, offset);
  const previous = courses[courseIndex - 1];

  const edits = [
    ...listQuadrantEdits(course),
    ...listAngleEdits(course, ideal.bearingDeg),
    ...listDistanceEdits(course, ideal.distance),
  ];
  if (
    courses.length > MIN_CORNER_COUNT &&
    previous?.bearingDeg === course.bearingDeg &&
    previous.distance === course.distance
  ) {
    edits.push({kind: 'repeatedCourse', course, weight: 1});
  }
  return edits;
}

/** Scores each edit of one written course that reduces the misclosure. */
export function listEditHypotheses(boundary: WrittenBoundary): Hypothesis[] {
  const {courses, endPoint, declaredArea, resolution} = boundary;
  const hypotheses: Hypothesis[] = [];

  courses.forEach((written, courseIndex) => {
    const writtenOffset = computeCourseOffset(written);
    const otherVariance =
      boundary.roundingVariance - computeRoundingVariance(written, resolution);

    listCourseEdits(boundary, written, courseIndex).forEach(
      ({kind, course, weight}) => {
        const isRemoved = kind === 'repeatedCourse';
        const shift = subtractPositions(
          isRemoved ? ORIGIN : computeCourseOffset(course),
          writtenOffset,
        );
        const misclosure = Math.hypot(
          endPoint.easting + shift.easting,
          endPoint.northing + shift.northing,
        );
        if (misclosure >= boundary.misclosure) {
          return;
        }
        const area = computeShiftedArea(
          boundary,
          courseIndex,
          courseIndex + 1,
          shift,
        );
        const variance =
          otherVariance +
          (isRemoved ? 0 : computeRoundingVariance(course, resolution));
        const score =
          ((CAUSE_PRIORS[kind] * weight) / courses.length) *
          computeMisclosureDensity(misclosure, variance) *
          computeAreaDensity(
            area,
            declaredArea,
            estimateAreaUncertainty(area, misclosure),
          );
        hypotheses.push({kind, courseIndex, course, score});
      },
    );
  });
  return hypotheses;
}

/**
 * A course along the misclosure closes any lot at any index, so only the
 * declared area and the corner angles are evidence for one.
 */
export function listMissingCourseHypotheses(
  boundary: WrittenBoundary,
): Hypothesis[] {
  const {courses, endPoint, declaredArea, resolution} = boundary;
  const gap = computeCourseBetween(endPoint, ORIGIN);
  const course = {
    bearingDeg: roundBearing(gap.bearingDeg, resolution),
    distance: Number(gap.distance.toFixed(2)),
  };
  if (validateDistance(course.distance) !== null) {
    return [];
  }

  const shift = computeCourseOffset(course);
  const prior =
    (CAUSE_PRIORS.missingCourse *
      computeCourseDensity(course.distance, courses)) /
    (courses.length + 1);
  const hypotheses: Hypothesis[] = [];
  // The first and last index give one figure. Descending order puts the last first.
  for (let courseIndex = courses.length; courseIndex >= 0; courseIndex--) {
    const cornerIndex = courseIndex || courses.length;
    const area = computeShiftedArea(boundary, cornerIndex, cornerIndex, shift);
    if (!declaredArea || compareArea(area, declaredArea).isInAgreement) {
      const score = prior * computeAreaDensity(area, declaredArea);
      hypotheses.push({kind: 'missingCourse', courseIndex, course, score});
    }
  }
  return hypotheses;
}

/** Scores the hypothesis that no single listed error is the cause. */
export function scoreOtherCauses({
  signedArea,
  misclosure,
  declaredArea,
}: WrittenBoundary): number {
  const area = Math.abs(signedArea);
  return (
    CAUSE_PRIORS.other *
    computeArbitraryMisclosureDensity(misclosure) *
    computeAreaDensity(
      area,
      declaredArea,
      estimateAreaUncertainty(area, misclosure),
    )
  );
}
