import {createLotCourse} from '../traverse';
import type {CourseCorrection, Lot, LotCourse} from '../types';
import type {BlunderCandidate} from './types';

/** A second change to a course must not overwrite the record of the title's value. */
function recordChange({
  bearingDeg,
  bearingText,
  distance,
  correction,
}: LotCourse): CourseCorrection {
  return correction && correction.kind !== 'repeatRemoved'
    ? correction
    : {kind: 'changed', asWritten: {bearingDeg, bearingText, distance}};
}

/** Applies `candidate`, found for `lot.courses`, and records how the result differs from the title. */
export function applyCorrection(
  lot: Lot,
  {kind, courseIndex, course}: BlunderCandidate,
): Lot {
  const courses = [...lot.courses];
  const written = courses[courseIndex];
  if (kind === 'missingCourse') {
    courses.splice(courseIndex, 0, {
      ...createLotCourse(course),
      correction: {kind: 'inserted'},
    });
  } else if (!written) {
    throw new RangeError(
      `courseIndex ${courseIndex} is out of range for ${courses.length} courses`,
    );
  } else if (kind === 'repeatedCourse') {
    courses.splice(courseIndex - 1, 2, {
      ...written,
      correction: {kind: 'repeatRemoved'},
    });
  } else {
    courses[courseIndex] = {
      ...createLotCourse(course, written.id),
      correction: recordChange(written),
    };
  }
  return {...lot, courses};
}

function restoreWrittenCourses(course: LotCourse): LotCourse[] {
  switch (course.correction?.kind) {
    case 'changed':
      return [createLotCourse(course.correction.asWritten, course.id)];
    case 'inserted':
      return [];
    case 'repeatRemoved':
      return [createLotCourse(course), createLotCourse(course, course.id)];
    case undefined:
      return [course];
  }
}

/** Returns the course with `courseId` to what the title says. */
export function revertCorrection(lot: Lot, courseId: string): Lot {
  return {
    ...lot,
    courses: lot.courses.flatMap(course =>
      course.id === courseId ? restoreWrittenCourses(course) : course,
    ),
  };
}
