import {z} from 'zod';

import type {Course, TiePoint} from '../types';

/** The user's decisions about a parsed description. It is valid only for the text that it was made for. */
export const reviewStateSchema = z.object({
  /** Null until one of several lots is chosen. */
  lotIndex: z.number().nullable(),
  tieIndex: z.number(),
  /** The confirmed course of each row key; null for a row that is left out. */
  corrections: z.record(
    z.string(),
    z.object({bearingDeg: z.number(), distance: z.number()}).nullable(),
  ),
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

/** A null `course` leaves the row out. */
export function correctRow(
  state: ReviewState,
  rowKey: string,
  course: Course | null,
): ReviewState {
  return {...state, corrections: {...state.corrections, [rowKey]: course}};
}

export function insertRow(
  state: ReviewState,
  rowIndex: number,
  course: Course,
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
