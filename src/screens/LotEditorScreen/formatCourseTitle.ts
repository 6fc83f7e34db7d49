import type {CourseTarget} from '@/domain/lot/editing';
import {formatCourseLabel} from '@/domain/lot/traverse';

/** `courseCount` includes a computed closing course. */
export function formatCourseTitle(
  target: CourseTarget,
  courseCount: number,
): string {
  if (target.kind === 'tieLine') {
    return 'Tie line';
  }
  // More courses may follow a new one, so it is never labelled as the last.
  return `Course ${formatCourseLabel(target.index, target.kind === 'new' ? Infinity : courseCount)}`;
}
