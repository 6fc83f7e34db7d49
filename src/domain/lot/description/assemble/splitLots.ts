import {MIN_CORNER_COUNT} from '../../traverse';
import {
  type Clause,
  type LotClauses,
  endsAtBeginning,
  getEndCorner,
  getStartCorner,
  isTieClause,
} from './clause';
import {mergeGroups} from './mergeGroups';

/** A line that holds only the name of a lot. */
const LOT_HEADING_LINE = /\n[^\w\n]{0,9}(?:lot|parcel) [^\n]{1,60}\n/i;

/** Returns whether `clause` starts another lot after `boundary`. `next` is the clause after it. */
function startsLot(
  boundary: readonly Clause[],
  clause: Clause,
  next: Clause | undefined,
  text: string,
): boolean {
  const previous = boundary[boundary.length - 1];
  if (!previous) {
    return clause.beginning !== undefined && isTieClause(clause);
  }
  const startCorner = getStartCorner(clause);
  const nextCorner = next ? getStartCorner(next) : null;
  // Numbering that carries on outweighs one misprinted corner or a stray "from".
  const continuesNumbering =
    startCorner === boundary.length + 1 || nextCorner === boundary.length + 2;
  if (continuesNumbering) {
    return false;
  }
  if (clause.beginning || isTieClause(clause)) {
    return true;
  }
  if (endsAtBeginning(previous)) {
    // A misprinted "to point 1" just before the last course.
    return (
      !clause.bearing ||
      !clause.destination?.isBeginning ||
      previous.destination?.isBeginning === true
    );
  }
  if (boundary.length < MIN_CORNER_COUNT) {
    return false;
  }
  return startCorner === null && getEndCorner(previous) === null
    ? !clause.thence &&
        LOT_HEADING_LINE.test(text.slice(previous.last.end, clause.first.start))
    : startCorner === 1 && nextCorner === 2;
}

/** Returns whether the first `clause` of a lot leads to corner 1, though it is not worded as a tie line. */
function leadsToFirstCorner(clause: Clause, next: Clause | undefined): boolean {
  if (!next || next.beginning || isTieClause(next)) {
    return false;
  }
  // A row `1` above a row `1-2` stands under the heading "To corner".
  const isUnnumbered =
    getStartCorner(clause) === null ||
    (clause.label?.toCorner === null && next.label?.toCorner === 2);
  return (
    endsAtBeginning(clause) || (isUnnumbered && getStartCorner(next) === 1)
  );
}

/** Divides the course clauses of the normalized `text` into lots, and each lot into ties and boundary. */
export function splitLots(
  clauses: readonly Clause[],
  text: string,
): LotClauses[] {
  const groups: LotClauses[] = [];
  let group: LotClauses | undefined;
  clauses.forEach((clause, index) => {
    const next = clauses[index + 1];
    if (!group || startsLot(group.boundary, clause, next, text)) {
      group = {ties: [], tieLegs: [], boundary: []};
      groups.push(group);
    }
    if (group.boundary.length > 0) {
      group.boundary.push(clause);
    } else if (isTieClause(clause)) {
      group.ties.push(clause);
    } else if (leadsToFirstCorner(clause, next) && group.ties.length === 0) {
      group.ties.push(clause);
    } else if (
      leadsToFirstCorner(clause, next) &&
      (clause.thence || clause.destination)
    ) {
      // After a tie line, this is a further leg of it and not an independent tie.
      group.tieLegs.push(clause);
    } else {
      group.boundary.push(clause);
    }
  });
  return mergeGroups(groups);
}
