import {checkCornerNumbers} from '../checks/checkCornerNumbers';
import {checkDecimalCommas} from '../checks/checkDecimalCommas';
import {checkOpenBoundary} from '../checks/checkNotation';
import type {ParsedCourse} from '../types';
import type {Clause, ClauseClosure} from './clause';
import {createCourse} from './createCourse';

/** Creates the boundary courses, with the warnings that depend on the courses around them. */
export function createBoundary(
  boundary: readonly Clause[],
  closure: ClauseClosure | null,
  source: string,
): ParsedCourse[] {
  const courses = new Map(
    boundary.map(clause => [clause, createCourse(clause, source)]),
  );
  const isOpen = !closure || closure.verdict === 'doesNotClose';
  const warnings = [
    ...checkDecimalCommas(boundary),
    ...(isOpen ? checkOpenBoundary(boundary, closure) : []),
    ...checkCornerNumbers(boundary, closure?.verdict === 'closes'),
  ];
  for (const {clause, warning} of warnings) {
    courses.get(clause)?.warnings.push(warning);
  }
  return Array.from(courses.values());
}
