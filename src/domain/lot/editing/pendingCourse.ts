import type {Lot} from '../types';
import {type CourseTarget, getTargetCourse, setCourse} from './courseEdits';
import {
  type CourseEntry,
  type EntryMode,
  createCourseEntry,
  hasSameBearingText,
  parseCourseEntry,
} from './courseEntry';

/** The course on the keypad, which is not yet part of the lot. */
export interface PendingCourse {
  target: CourseTarget;
  entry: CourseEntry;
}

/** Everything typed in the editor. The keypad is open when `pendingCourse` is set. */
export interface LotDraft {
  lot: Lot;
  pendingCourse: PendingCourse | null;
}

export function createPendingCourse(
  lot: Lot,
  target: CourseTarget,
  mode: EntryMode,
): PendingCourse {
  return {target, entry: createCourseEntry(mode, getTargetCourse(lot, target))};
}

export function hasPendingChanges({lot, pendingCourse}: LotDraft): boolean {
  if (!pendingCourse) {
    return false;
  }
  const {target, entry} = pendingCourse;
  const initialEntry = createPendingCourse(lot, target, entry.mode).entry;
  return (
    entry.distance !== initialEntry.distance ||
    !hasSameBearingText(entry, initialEntry)
  );
}

/** Returns the lot with the pending changes; null when they are incomplete or invalid. */
export function applyPendingCourse(draft: LotDraft): Lot | null {
  const {lot, pendingCourse} = draft;
  if (!pendingCourse || !hasPendingChanges(draft)) {
    return lot;
  }
  const result = parseCourseEntry(pendingCourse.entry);
  return 'error' in result
    ? null
    : setCourse(lot, pendingCourse.target, result.course);
}
