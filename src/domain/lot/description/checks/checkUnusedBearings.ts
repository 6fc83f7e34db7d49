import type {Clause} from '../assemble/clause';
import {type Token, getSpan, isDirection} from '../tokenize/token';
import type {DescriptionWarning} from '../types';

/** Rules out the entries of a list of neighbours, `North, 20 m, Lot 6` and `1-2 E Lot 6`, and names like `S1-204` and `Lot 5-N-1-E`. */
function hasCourseBearing(clause: Clause): boolean {
  const {thence, bearing, distance, destination} = clause;
  if (!bearing) {
    return false;
  }
  const {first, last, value, fields} = bearing;
  const isLotNumber =
    fields.length === 1 && first.next.separator === '-' && !distance;
  if (first === last || isLotNumber) {
    return Boolean(thence ?? destination);
  }
  return (
    value !== null ||
    (isDirection(first) && (isDirection(last) || distance?.hasUnit === true))
  );
}

/**
 * Flags each bearing of `clauses` that is in none of `usedLists`, whichever
 * stage dropped it.
 */
export function checkUnusedBearings(
  clauses: readonly Clause[],
  usedLists: readonly Clause[][],
): DescriptionWarning[] {
  // Stages copy clauses and phrases, but never tokens.
  const usedTokens = new Set<Token | undefined>();
  for (const list of usedLists) {
    list.forEach(({bearing}) => usedTokens.add(bearing?.first));
  }
  return clauses
    .filter(
      clause =>
        !usedTokens.has(clause.bearing?.first) && hasCourseBearing(clause),
    )
    .map(clause => ({
      kind: 'unusedCourse',
      message: 'This line was left out. Check whether the lot needs it',
      span: getSpan(clause),
    }));
}
