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

/** Compares the keypad's text with the text that it opened with. */
export function findChangedParts(lot: Lot, {target, entry}: PendingCourse) {
  const initialEntry = createPendingCourse(lot, target, entry.mode).entry;
  return {
    isBearingChanged: !hasSameBearingText(entry, initialEntry),
    isDistanceChanged: entry.distance !== initialEntry.distance,
  };
}

export function hasPendingChanges({lot, pendingCourse}: LotDraft): boolean {
  if (!pendingCourse) {
    return false;
  }
  const {isBearingChanged, isDistanceChanged} = findChangedParts(
    lot,
    pendingCourse,
  );
  const hasUnreadText = pendingCourse.entry.typing?.error !== undefined;
  return isBearingChanged || isDistanceChanged || hasUnreadText;
}

/** Returns the lot with the pending changes; null when they are incomplete or invalid. */
export function applyPendingCourse(draft: LotDraft): Lot | null {
  const {lot, pendingCourse} = draft;
  if (!pendingCourse || !hasPendingChanges(draft)) {
    return lot;
  }
  const result = parseCourseEntry(pendingCourse.entry);
  if ('error' in result) {
    return null;
  }
  // An unchanged part keeps its stored value, which may have more digits than the keypad shows.
  const stored = getTargetCourse(lot, pendingCourse.target) ?? result.course;
  const {isBearingChanged, isDistanceChanged} = findChangedParts(
    lot,
    pendingCourse,
  );
  const {bearingDeg, bearingText} = isBearingChanged ? result.course : stored;
  const {distance} = isDistanceChanged ? result.course : stored;
  return setCourse(lot, pendingCourse.target, {
    bearingDeg,
    bearingText,
    distance,
  });
}
