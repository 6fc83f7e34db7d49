import {createLotCourse, formatCourse, reverseBearing} from '../traverse';
import type {Course, CourseCorrection, Lot, LotCourse} from '../types';

/** The tie line, the boundary course at `index`, or a new course to insert at `index`. */
export type CourseTarget =
  {kind: 'tieLine'} | {kind: 'existing' | 'new'; index: number};

export function getTargetCourse(
  lot: Lot,
  target: CourseTarget,
): LotCourse | null {
  if (target.kind === 'tieLine') {
    return lot.tieLine;
  }
  return target.kind === 'existing'
    ? (lot.courses[target.index] ?? null)
    : null;
}

/** An edit keeps the value as written, unless it restores that value. */
function keepCorrection(
  correction: CourseCorrection | null,
  course: Course,
): CourseCorrection | null {
  const isRestored =
    correction?.kind === 'changed' &&
    formatCourse(correction.asWritten) === formatCourse(course);
  return isRestored ? null : correction;
}

export function setCourse(lot: Lot, target: CourseTarget, course: Course): Lot {
  const previous = getTargetCourse(lot, target);
  const lotCourse = previous
    ? {
        ...createLotCourse(course, previous.id),
        correction: keepCorrection(previous.correction, course),
      }
    : createLotCourse(course);
  if (target.kind === 'tieLine') {
    return {...lot, tieLine: lotCourse};
  }
  const courses = [...lot.courses];
  courses.splice(target.index, previous ? 1 : 0, lotCourse);
  return {...lot, courses};
}

export function reverseCourse(lot: Lot, target: CourseTarget): Lot {
  const course = getTargetCourse(lot, target);
  return course
    ? setCourse(lot, target, {
        bearingDeg: reverseBearing(course.bearingDeg),
        distance: course.distance,
      })
    : lot;
}

export function deleteCourse(lot: Lot, target: CourseTarget): Lot {
  if (target.kind === 'tieLine') {
    return {...lot, tieLine: null};
  }
  const course = getTargetCourse(lot, target);
  return course
    ? {...lot, courses: lot.courses.filter(other => other !== course)}
    : lot;
}

/** Returns `lot` itself when either index is out of range. */
export function moveCourse(lot: Lot, fromIndex: number, toIndex: number): Lot {
  const course = lot.courses[fromIndex];
  if (!course || !lot.courses[toIndex] || fromIndex === toIndex) {
    return lot;
  }
  const courses = lot.courses.filter(other => other !== course);
  courses.splice(toIndex, 0, course);
  return {...lot, courses};
}
