import {type Clause, hasValues} from './clause';

/** A full stop after a shorter word may belong to an abbreviation. */
const SENTENCE_END = /;|\n ?\n|[a-z]{5}\.\s|containing/i;

/** Recognises a "thence to corner 2" that has no values yet. */
function isLeadingDestination(clause: Clause): boolean {
  const {thence, bearing, distance, destination, first} = clause;
  return (
    !bearing &&
    !distance &&
    destination !== undefined &&
    (thence !== undefined || first.separator.includes(';'))
  );
}

/** Returns whether `clause` has its own opening or end point, or locates a point from a monument. */
function isSeparateLine(clause: Clause): boolean {
  const {beginning, thence, label, tie, bearing, from, destination} = clause;
  return Boolean(
    beginning ||
    thence ||
    label ||
    (hasValues(clause) && destination?.first.kind === 'to') ||
    (bearing && (tie || from || clause.last.next.kind === 'of')),
  );
}

/**
 * Joins the parts of "thence to corner 2, a monument 5 m from the creek, N 45° E, 20 m".
 * The numbers that describe the corner are dropped. `text` is normalized.
 */
export function joinLeadingDestinations(
  clauses: readonly Clause[],
  text: string,
): Clause[] {
  const result: Clause[] = [];
  let opening: Clause | undefined;
  let previousStart = 0;
  clauses.forEach(clause => {
    if (
      !opening ||
      isSeparateLine(clause) ||
      SENTENCE_END.test(text.slice(previousStart, clause.first.start))
    ) {
      opening = isLeadingDestination(clause) ? clause : undefined;
    }
    previousStart = clause.last.start;
    if (opening && clause.bearing) {
      result.length = result.lastIndexOf(opening);
      result.push({...clause, ...opening, last: clause.last});
      opening = undefined;
    } else {
      result.push(clause);
    }
  });
  return result;
}
