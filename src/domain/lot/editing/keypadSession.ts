import {MAX_COURSE_COUNT} from '../traverse';
import type {Lot} from '../types';
import {type CourseTarget, getTargetCourse} from './courseEdits';
import {setEntryBearing} from './courseEntry';
import {type EditorState, commitLot, undoEdit} from './editorState';
import {type EntryInput, applyInput} from './hardwareKeys';
import {
  type PendingCourse,
  applyPendingCourse,
  createPendingCourse,
  findChangedParts,
  hasPendingChanges,
} from './pendingCourse';

/** The first course of an empty lot is its tie line. */
export function getAppendTarget({tieLine, courses}: Lot): CourseTarget {
  return tieLine || courses.length > 0
    ? {kind: 'new', index: courses.length}
    : {kind: 'tieLine'};
}

/** Returns the target of Next course. `lot` already includes the course at `target`. */
export function getNextTarget(lot: Lot, target: CourseTarget): CourseTarget {
  const index = target.kind === 'tieLine' ? 0 : target.index + 1;
  const isNew = target.kind === 'new' || index === lot.courses.length;
  return {kind: isNew ? 'new' : 'existing', index};
}

function exceedsCourseLimit(lot: Lot, target: CourseTarget): boolean {
  return target.kind === 'new' && lot.courses.length >= MAX_COURSE_COUNT;
}

/** Commits the pending course. Returns `state` itself, keypad open, if that course is invalid. */
export function closeKeypad(state: EditorState): EditorState {
  const lot = applyPendingCourse(state);
  return lot && state.pendingCourse ? commitLot(state, lot) : state;
}

/** Commits the pending course first. Opens `target` unless that fails or the lot is full. */
export function openKeypad(
  state: EditorState,
  target: CourseTarget,
): EditorState {
  const closed = closeKeypad(state);
  return closed.pendingCourse || exceedsCourseLimit(closed.lot, target)
    ? closed
    : {
        ...closed,
        pendingCourse: createPendingCourse(
          closed.lot,
          target,
          closed.entryMode,
        ),
      };
}

/** Closes the keypad without its changes, which Redo restores. */
export function discardPendingCourse(state: EditorState): EditorState {
  return {
    ...(hasPendingChanges(state) ? undoEdit(state) : state),
    pendingCourse: null,
  };
}

/** A new azimuth origin reinterprets typed digits, but only restates a stored bearing, so it never reverses a course. */
function pressKey(
  lot: Lot,
  pendingCourse: PendingCourse,
  key: EntryInput,
): PendingCourse {
  const {target} = pendingCourse;
  const entry = applyInput(pendingCourse.entry, key);
  const stored = getTargetCourse(lot, target);
  return key.kind === 'azimuthOrigin' &&
    stored &&
    !findChangedParts(lot, pendingCourse).isBearingChanged
    ? {target, entry: setEntryBearing(entry, stored.bearingDeg)}
    : {target, entry};
}

export function pressKeys(
  state: EditorState,
  keys: readonly EntryInput[],
): EditorState {
  if (!state.pendingCourse) {
    return state;
  }
  const pendingCourse = keys.reduce(
    (current, key) => pressKey(state.lot, current, key),
    state.pendingCourse,
  );
  const next = {...state, pendingCourse, entryMode: pendingCourse.entry.mode};
  return hasPendingChanges(next) ? {...next, redoStack: []} : next;
}
