import {
  ORIGIN,
  computeCourseBetween,
  computeCourseOffset,
  translatePosition,
} from '../../traverse';
import {
  type Clause,
  type ClauseClosure,
  computeClauseClosure,
  getCourse,
} from '../assemble/clause';
import {createBearingDoubt} from '../phrases/createBearingPhrase';

/** One reading is ruled out if its misclosure is this many times the other's. */
const DECISIVE_RATIO = 3;
/** Metres. Rounding alone can cause a smaller misclosure. */
const MIN_MISCLOSURE = 0.01;

/** Returns the misclosure with the other reading of `clauses`, as a multiple of the present one. */
function compareAlternative(
  clauses: readonly Clause[],
  {endPoint, misclosure}: ClauseClosure,
): number {
  const movedEndPoint = clauses.reduce((position, clause) => {
    const {bearingDeg, distance} = getCourse(clause);
    const withoutCourse = translatePosition(
      position,
      computeCourseOffset({bearingDeg, distance: -distance}),
    );
    return translatePosition(
      withoutCourse,
      computeCourseOffset({
        bearingDeg: clause.bearing?.alternative ?? bearingDeg,
        distance,
      }),
    );
  }, endPoint);
  return (
    Math.max(
      computeCourseBetween(ORIGIN, movedEndPoint).distance,
      MIN_MISCLOSURE,
    ) / Math.max(misclosure, MIN_MISCLOSURE)
  );
}

/** Opposite sides that are written alike must be read alike, or each would seem to confirm the other. */
function groupByAngle(clauses: readonly Clause[]): Clause[][] {
  const groups: Record<string, Clause[]> = {};
  for (const clause of clauses) {
    (groups[String(clause.bearing?.fields)] ??= []).push(clause);
  }
  return Object.values(groups);
}

function adoptAlternatives(
  boundary: readonly Clause[],
  clauses: readonly Clause[],
): Clause[] {
  const changed = new Set(clauses);
  return boundary.map(clause => {
    const {bearing} = clause;
    return changed.has(clause) && bearing?.alternative !== undefined
      ? {
          ...clause,
          bearing: {
            ...bearing,
            value: bearing.alternative,
            warnings: [createBearingDoubt(bearing, bearing.alternative)],
          },
        }
      : clause;
  });
}

/**
 * `N 433′ E` and `N 11.08 E` each have two readings. Where the lot closes with
 * the usual one and not with the other, the bearing loses its warning. Where it
 * closes only with the other, that is taken, with a warning.
 */
export function resolveAmbiguousBearings(boundary: Clause[]): Clause[] {
  const ambiguous = boundary.filter(
    ({bearing}) => bearing?.alternative !== undefined,
  );
  const closure = ambiguous.length > 0 && computeClauseClosure(boundary);
  if (!closure) {
    return boundary;
  }
  const groups = groupByAngle(ambiguous);
  if (closure.verdict === 'closes') {
    const confirmed = new Set(
      groups
        .filter(group => compareAlternative(group, closure) > DECISIVE_RATIO)
        .flat(),
    );
    return boundary.map(clause =>
      confirmed.has(clause) && clause.bearing
        ? {...clause, bearing: {...clause.bearing, warnings: []}}
        : clause,
    );
  }
  const misread = [ambiguous, ...groups].find(
    group => compareAlternative(group, closure) < 1 / DECISIVE_RATIO,
  );
  const changed = misread && adoptAlternatives(boundary, misread);
  return changed && computeClauseClosure(changed)?.verdict === 'closes'
    ? changed
    : boundary;
}
