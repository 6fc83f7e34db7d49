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
  const isOpen = !closure || closure.verdict === 'doesNotClose';
  const warnings = [
    ...checkDecimalCommas(boundary),
    ...(isOpen ? checkOpenBoundary(boundary, closure) : []),
    ...checkCornerNumbers(boundary, closure?.verdict === 'closes'),
  ];
  const courses = boundary.map(clause => createCourse(clause, source));
  const coursesByClause = new Map<Clause, ParsedCourse | undefined>();
  boundary.forEach((clause, index) =>
    coursesByClause.set(clause, courses[index]),
  );
  for (const {clause, warning} of warnings) {
    coursesByClause.get(clause)?.warnings.push(warning);
  }
  return courses;
}
