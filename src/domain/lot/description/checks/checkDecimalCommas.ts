import {formatDistance} from '../../traverse';
import type {Clause, ClauseWarning} from '../assemble/clause';
import {getSpan} from '../tokenize/token';

/** Halfway, on a logarithmic scale, between the two readings of `25,500`. */
const MAX_SIDE_RATIO = Math.sqrt(1000);

function hasAmbiguousComma({distance}: Clause): boolean {
  return (
    distance?.first.kind === 'integer' &&
    /^\d+,\d{3}$/.test(distance.figureText)
  );
}

function sumDistances(clauses: readonly Clause[]): number {
  return clauses.reduce((sum, {distance}) => sum + (distance?.value ?? 0), 0);
}

/** `25,500` is read as thousands. Flags each such side that is too long for the rest of `boundary`. */
export function checkDecimalCommas(
  boundary: readonly Clause[],
): ClauseWarning[] {
  const ambiguousClauses = boundary.filter(hasAmbiguousComma);
  if (ambiguousClauses.length === 0) {
    return [];
  }
  const perimeter = sumDistances(boundary);
  const otherLength = perimeter - sumDistances(ambiguousClauses);
  // A spreadsheet may have decimal commas throughout. Philippine prose does not.
  const maxDistance =
    otherLength === 0 && boundary.some(({thence}) => thence)
      ? perimeter / 2
      : Math.min(perimeter / 2, MAX_SIDE_RATIO * otherLength);
  return ambiguousClauses.flatMap(clause => {
    const {distance} = clause;
    return distance?.value && distance.value > maxDistance
      ? {
          clause,
          warning: {
            kind: 'doubtfulDistance',
            message: `The comma may be a decimal point. It was read as ${formatDistance(distance.value)}`,
            span: getSpan(distance),
          },
        }
      : [];
  });
}
