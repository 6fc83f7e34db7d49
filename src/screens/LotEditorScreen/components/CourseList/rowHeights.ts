import type {LotCourse} from '@/domain/lot/types';

// Heights are fixed, so that the list can scroll straight to any of 5,000 rows.
/** Fits a bearing above a distance at the largest text scale. */
export const COURSE_ROW_HEIGHT = 52;
const CORRECTION_HEIGHT = 24;

export function getCourseRowHeight(course: LotCourse): number {
  return COURSE_ROW_HEIGHT + (course.correction ? CORRECTION_HEIGHT : 0);
}
