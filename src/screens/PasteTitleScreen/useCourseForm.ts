import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  type ReviewRow,
  type ReviewedCourse,
  computeRemainingCourse,
  correctRow,
  courseFormSchema,
  formatRowText,
  getRowValues,
  insertRow,
} from '@/domain/lot/titleReview';

import {courseDraftsAtom} from './atoms';
import type {TitleReview} from './useTitleReview';

/** An existing row, or the boundary row index at which to add one. `key` names its draft. */
type Target = {key: string} & (
  {row: ReviewRow} | {row: null; insertionIndex: number}
);

export type CourseForm = ReturnType<typeof useCourseForm>;

/** State of the sheet that corrects a row. Typed text is kept per row until it is applied, so leaving the sheet or the review loses nothing. */
export function useCourseForm({rows, state, setState}: TitleReview) {
  const [target, setTarget] = useState<Target>({
    key: '',
    row: null,
    insertionIndex: 0,
  });
  const [isOpen, setIsOpen] = useState(false);
  const [drafts, setDrafts] = useAtom(courseDraftsAtom);
  const form = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues: formatRowText(null),
  });
  const {key, row} = target;
  const {bearingDeg, distance} = getRowValues(row);

  function openTarget(nextTarget: Target) {
    form.reset(drafts[nextTarget.key] ?? formatRowText(nextTarget.row), {
      keepFieldsRef: true,
    });
    setTarget(nextTarget);
    setIsOpen(true);
  }

  /** A null `course` leaves the row out. */
  function applyCourse(course: ReviewedCourse | null) {
    if (target.row) {
      setState(correctRow(state, key, course));
    } else if (course) {
      setState(insertRow(state, target.insertionIndex, course));
    }
    setDrafts(
      Object.fromEntries(
        Object.entries(drafts).filter(([draftKey]) => draftKey !== key),
      ),
    );
    setIsOpen(false);
  }

  return {
    form,
    isOpen,
    row,
    unconfirmedRow: rows.find(candidate => candidate.key in drafts),
    remainingCourse:
      row?.rowIndex === null ? null : computeRemainingCourse(rows, key),
    /** False once a course has both values, which closure can then check. */
    canCompute: bearingDeg === null || distance === null,
    storeDraft: () => setDrafts({...drafts, [key]: {...form.getValues()}}),
    openRow: (nextRow: ReviewRow) =>
      openTarget({key: nextRow.key, row: nextRow}),
    openInsertion: (insertionIndex: number) =>
      openTarget({
        key: `new:${state.insertionIndexes.length}:${insertionIndex}`,
        row: null,
        insertionIndex,
      }),
    submitCourse: () => void form.handleSubmit(applyCourse)(),
    applyCourse,
    closeSheet: () => setIsOpen(false),
  };
}
