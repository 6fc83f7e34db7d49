import {useAtom} from 'jotai';
import {useState} from 'react';

import {
  type Course,
  formatBearing,
  parseBearing,
  parseDistance,
} from '@/domain/lot';
import {
  type ReviewRow,
  computeRemainingCourse,
  correctRow,
  getRowValues,
  insertRow,
} from '@/domain/lot/titleReview';

import {courseDraftsAtom} from './atoms';
import type {TitleReview} from './useTitleReview';

/** An existing row, or the boundary row index at which to add one. */
type Target = {row: ReviewRow} | {row: null; insertionIndex: number};

interface CourseText {
  bearing: string;
  distance: string;
}

export type CourseForm = ReturnType<typeof useCourseForm>;

function formatRow(row: ReviewRow | null): CourseText {
  const {bearingDeg = null, distance = null} = row ? getRowValues(row) : {};
  return {
    bearing: bearingDeg === null ? '' : formatBearing(bearingDeg),
    distance: distance === null ? '' : distance.toFixed(4).replace(/0?0$/, ''),
  };
}

/** State of the sheet that corrects a row. Typed text is kept per row until it is applied, so leaving the sheet or the review loses nothing. */
export function useCourseForm({rows, state, setState}: TitleReview) {
  const [target, setTarget] = useState<Target>({row: null, insertionIndex: 0});
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [drafts, setDrafts] = useAtom(courseDraftsAtom);

  const {row} = target;
  const key = target.row
    ? target.row.key
    : `new:${state.insertionIndexes.length}:${target.insertionIndex}`;
  const {[key]: draft, ...otherDrafts} = drafts;
  const text = draft ?? formatRow(row);
  const bearing = parseBearing(text.bearing);
  const distance = parseDistance(text.distance);

  function openTarget(nextTarget: Target) {
    setTarget(nextTarget);
    setIsSubmitted(false);
    setIsOpen(true);
  }

  /** A null `course` leaves the row out. */
  function applyCourse(course: Course | null) {
    if (target.row) {
      setState(correctRow(state, key, course));
    } else if (course) {
      setState(insertRow(state, target.insertionIndex, course));
    }
    setDrafts(otherDrafts);
    setIsSubmitted(false);
    setIsOpen(false);
  }

  function submitCourse() {
    setIsSubmitted(true);
    if ('bearingDeg' in bearing && 'distance' in distance) {
      applyCourse({...bearing, ...distance});
    }
  }

  return {
    isOpen,
    isSubmitted,
    row,
    text,
    bearing,
    distance,
    unconfirmedRow: rows.find(candidate => candidate.key in drafts),
    remainingCourse:
      row?.rowIndex === null ? null : computeRemainingCourse(rows, key),
    changeText: (change: Partial<CourseText>) =>
      setDrafts({...drafts, [key]: {...text, ...change}}),
    openRow: (nextRow: ReviewRow) => openTarget({row: nextRow}),
    openInsertion: (insertionIndex: number) =>
      openTarget({row: null, insertionIndex}),
    submitCourse,
    leaveOutRow: () => applyCourse(null),
    closeSheet: () => setIsOpen(false),
  };
}
