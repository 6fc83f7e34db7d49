import {
  type Clause,
  getClosureVerdict,
  getEndCorner,
  hasValues,
} from './clause';

/**
 * Removes a "thence to point 7" that only names the end of the course before
 * it. The corner numbers or the closure must show that no course is missing.
 */
export function removeEmptyClauses(boundary: readonly Clause[]): Clause[] {
  return boundary.filter((clause, index) => {
    const previous = boundary[index - 1];
    if (hasValues(clause) || !previous) {
      return true;
    }
    return index === boundary.length - 1
      ? clause.label !== undefined ||
          getClosureVerdict(boundary.slice(0, -1)) !== 'closes'
      : getEndCorner(previous) !== null || getEndCorner(clause) !== index + 1;
  });
}
