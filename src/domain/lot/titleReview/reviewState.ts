import {z} from 'zod';

import {formatBearing} from '../traverse';
import type {Course, TiePoint} from '../types';

const reviewedCourseSchema = z.object({
  bearingDeg: z.number(),
  distance: z.number(),
  /** True for a course that was computed from the gap, so that closure proves nothing. */
  isComputed: z.boolean().optional(),
});

export type ReviewedCourse = z.infer<typeof reviewedCourseSchema>;

/** The user's decisions about a parsed description. It is valid only for the text that it was made for. */
export const reviewStateSchema = z.object({
  /** Null until one of several lots is chosen. */
  lotIndex: z.number().nullable(),
  tieIndex: z.number(),
  /** The confirmed course of each row key; null for a row that is left out. */
  corrections: z.record(z.string(), reviewedCourseSchema.nullable()),
  /** The boundary row index of each added course, in the order of addition. */
  insertionIndexes: z.array(z.number()),
  /** Absent until the user confirms or changes the parsed area. */
  declaredArea: z.number().nullable().optional(),
  tiePoint: z.custom<TiePoint | null>(),
});

export type ReviewState = z.infer<typeof reviewStateSchema>;

export const INITIAL_REVIEW_STATE: ReviewState = {
  lotIndex: null,
  tieIndex: 0,
  corrections: {},
  insertionIndexes: [],
  tiePoint: null,
};

export function hasCorrections({
  corrections,
  declaredArea,
}: ReviewState): boolean {
  return Object.keys(corrections).length > 0 || declaredArea !== undefined;
}

export function getInsertionKey(insertionNumber: number): string {
  return `added:${insertionNumber}`;
}

/** Compares at the precision of the correction form. */
export function isSameCourse(left: Course, right: Course): boolean {
  return (
    left.distance === right.distance &&
    formatBearing(left.bearingDeg) === formatBearing(right.bearingDeg)
  );
}

/** A null `course` leaves the row out. A computed course that is confirmed unchanged stays computed. */
export function correctRow(
  state: ReviewState,
  rowKey: string,
  course: ReviewedCourse | null,
): ReviewState {
  const current = state.corrections[rowKey];
  return current?.isComputed && course && isSameCourse(current, course)
    ? state
    : {...state, corrections: {...state.corrections, [rowKey]: course}};
}

export function insertRow(
  state: ReviewState,
  rowIndex: number,
  course: ReviewedCourse,
): ReviewState {
  return {
    ...correctRow(
      state,
      getInsertionKey(state.insertionIndexes.length),
      course,
    ),
    insertionIndexes: [...state.insertionIndexes, rowIndex],
  };
}
