import {
  ORIGIN,
  computeCourseBetween,
  formatBearing,
  reverseBearing,
  roundBearing,
} from '../../traverse';
import {
  type Clause,
  type LotClauses,
  computeClauseClosure,
} from '../assemble/clause';
import {createCourse} from '../assemble/createCourse';
import {checkTieNotation} from '../checks/checkNotation';
import type {ParsedCourse} from '../types';

function addDoubt(line: ParsedCourse, message: string): ParsedCourse {
  return {
    ...line,
    warnings: [
      ...line.warnings,
      {kind: 'doubtfulTieLine', message, span: line.span},
    ],
  };
}

/** Returns the straight line that successive `legs` amount to, to the second and the millimetre. */
function sumLegs(
  first: Clause,
  furtherLegs: readonly Clause[],
  source: string,
): ParsedCourse {
  const legs = [first, ...furtherLegs];
  const closure = computeClauseClosure(legs);
  const line = closure && computeCourseBetween(ORIGIN, closure.endPoint);
  return addDoubt(
    {
      bearingDeg: line && roundBearing(line.bearingDeg, 'second'),
      distance: line && Number(line.distance.toFixed(3)),
      bearingText: line ? formatBearing(line.bearingDeg, 'second') : '',
      span: {
        start: first.first.start,
        end: (furtherLegs.at(-1) ?? first).last.end,
      },
      warnings: legs.flatMap(leg => createCourse(leg, source).warnings),
    },
    `The tie line has ${legs.length} legs. ${line ? 'They were added into' : 'Enter them as'} one straight line`,
  );
}

/** Creates the line from the monument of the tie `clause` to corner 1. Whatever is not as written has a warning. */
export function createTieLine(
  clause: Clause,
  {tieLegs, boundary, isTieInferred}: LotClauses,
  source: string,
): ParsedCourse {
  if (tieLegs.length > 0) {
    return sumLegs(clause, tieLegs, source);
  }
  const line = createCourse(clause, source);
  line.warnings.push(
    ...checkTieNotation(clause, boundary).map(({warning}) => warning),
  );
  if (isTieInferred) {
    return addDoubt(
      line,
      'The first course was taken as the tie line, because the lot closes without it',
    );
  }
  // "from which BLLM 1 bears N 45° E" runs from corner 1 to the monument.
  if (
    clause.tie?.first.kind === 'bears' &&
    !clause.from &&
    line.bearingDeg !== null
  ) {
    return addDoubt(
      {...line, bearingDeg: reverseBearing(line.bearingDeg)},
      'This line is written from corner 1 to the tie point, so it was reversed',
    );
  }
  return line;
}
