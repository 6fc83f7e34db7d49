import {formatDistanceDigits, validateDistance} from '../traverse';
import type {Course} from '../types';
import {
  type TextEdit,
  listDeletions,
  listInsertions,
  listSubstitutions,
  listTranspositions,
} from './digitEdits';
import type {BlunderKind, CourseEdit} from './types';

const DECIMAL_SHIFT_FACTORS = [0.001, 0.01, 0.1, 10, 100, 1000];

function countDecimals(text: string): number {
  return text.length - text.indexOf('.') - 1;
}

/** `targetDistance` is the distance that would close the lot best. */
export function listDistanceEdits(
  {bearingDeg, bearingText, distance}: Course,
  targetDistance: number,
): CourseEdit[] {
  const text = formatDistanceDigits(distance);
  const target = {value: targetDistance, parseValue: Number};
  const decimalShifts = DECIMAL_SHIFT_FACTORS.map(factor => ({
    text: String(distance * factor),
    weight: 1 / DECIMAL_SHIFT_FACTORS.length,
  }));

  // A third decimal could be fitted to any small misclosure.
  const insertions = listInsertions(text.replace(/0$/, ''), target).filter(
    edit => countDecimals(edit.text) <= countDecimals(text),
  );

  function createEdits(kind: BlunderKind, edits: TextEdit[]): CourseEdit[] {
    return edits.map(edit => ({
      kind,
      weight: edit.weight,
      course: {
        bearingDeg,
        bearingText,
        distance: Math.round(Number(edit.text) * 1000) / 1000,
      },
    }));
  }

  return [
    ...createEdits('distanceDigit', listSubstitutions(text, target)),
    ...createEdits('distanceTransposition', listTranspositions(text)),
    ...createEdits('decimalPoint', decimalShifts),
    ...createEdits('missingDigit', insertions),
    ...createEdits('extraDigit', listDeletions(text)),
  ].filter(edit => validateDistance(edit.course.distance) === null);
}
