import {classifyClosure, computeClosure} from '../../traverse';
import type {Closure, ClosureVerdict, Course} from '../../types';
import type {
  BearingPhrase,
  DestinationPhrase,
  DistancePhrase,
  LabelPhrase,
  MarkerPhrase,
} from '../phrases/phrase';
import type {TokenRange} from '../tokenize/token';
import type {DescriptionWarning} from '../types';

/** The phrases that describe one line. Damage can remove any of them. */
export interface Clause extends TokenRange {
  /** The "Beginning at" between the previous clause and this one. */
  beginning?: MarkerPhrase;
  tie?: MarkerPhrase;
  thence?: MarkerPhrase;
  label?: LabelPhrase;
  bearing?: BearingPhrase;
  distance?: DistancePhrase;
  /** A further distance before the destination, which makes `distance` doubtful. */
  extraDistance?: DistancePhrase;
  from?: MarkerPhrase;
  destination?: DestinationPhrase;
  /** True for a row that was rebuilt from separate columns. It is a course even without a distance. */
  isRebuiltRow?: boolean;
}

/** The clauses of one lot. */
export interface LotClauses {
  /** Independent lines from a monument. */
  ties: Clause[];
  /** Lines that continue from the end of a tie to corner 1. */
  tieLegs: Clause[];
  /** True if only closure shows that the first line is a tie line. */
  isTieInferred?: boolean;
  boundary: Clause[];
}

/** A warning about `clause` that comes from comparing it with the other clauses of its lot. */
export interface ClauseWarning {
  clause: Clause;
  warning: DescriptionWarning;
}

export function hasValues({bearing, distance}: Clause): boolean {
  return bearing !== undefined || distance !== undefined;
}

/** An unreadable value is NaN. */
export function getCourse({bearing, distance}: Clause): Course {
  return {bearingDeg: bearing?.value ?? NaN, distance: distance?.value ?? NaN};
}

export interface ClauseClosure extends Closure {
  verdict: ClosureVerdict | null;
}

/** Returns null if a value is unreadable. */
export function computeClauseClosure(
  clauses: readonly Clause[],
): ClauseClosure | null {
  const courses = clauses.map(getCourse);
  const closure = computeClosure(courses);
  return Number.isNaN(closure.misclosure)
    ? null
    : {...closure, verdict: classifyClosure(courses, closure)};
}

/** Returns null if a value is unreadable or `clauses` are too few to enclose a lot. */
export function getClosureVerdict(
  clauses: readonly Clause[],
): ClosureVerdict | null {
  return computeClauseClosure(clauses)?.verdict ?? null;
}

export function getEndCorner({label, destination}: Clause): number | null {
  return label?.toCorner ?? destination?.corner ?? null;
}

/** Prose names only the end corner, so the start is inferred. It is unknown for a line to corner 1. */
export function getStartCorner({label, destination}: Clause): number | null {
  if (label && (label.toCorner !== null || !destination)) {
    return label.fromCorner;
  }
  const corner = destination?.corner ?? 0;
  return corner > 1 && !destination?.isBeginning ? corner - 1 : null;
}

export function endsAtBeginning(clause: Clause): boolean {
  return getEndCorner(clause) === 1 || clause.destination?.isBeginning === true;
}

/** Recognises a bare "from point 2", as opposed to "from corner 2 of Lot 5". */
function namesOwnCorner({last: {next: noun}}: MarkerPhrase): boolean {
  return (
    noun.kind === 'point' &&
    noun.next.kind === 'integer' &&
    (noun.next.next.kind === 'to' || /[.;\n]/.test(noun.next.next.separator))
  );
}

/** Returns whether the wording of `clause` makes it a tie line. */
export function isTieClause(clause: Clause): boolean {
  const {beginning, tie, from, thence, label, destination} = clause;
  const isFromMonument =
    from !== undefined &&
    !thence &&
    (beginning !== undefined || !(label?.toCorner || namesOwnCorner(from))) &&
    (destination?.corner ?? 1) === 1;
  // "Beginning at point 1, being due south 20 m to point 2" and "thence to point 3, being" are sides.
  const isSide = destination && (thence || destination.corner === 2);
  const isIntroduced = tie !== undefined && (from !== undefined || !isSide);
  return isIntroduced || isFromMonument || label?.fromCorner === 0;
}
