import {type LotClauses, getClosureVerdict, getEndCorner} from './clause';

/** Returns whether the first of a list of unlabelled courses is a tie line: the lot closes only without it. */
function hasUnlabelledTieLine({ties, boundary}: LotClauses): boolean {
  return (
    ties.length === 0 &&
    boundary.slice(0, -1).every(clause => getEndCorner(clause) === null) &&
    // A first course that is written twice is a blunder.
    boundary[0]?.distance?.value !== boundary[1]?.distance?.value &&
    getClosureVerdict(boundary) === 'doesNotClose' &&
    getClosureVerdict(boundary.slice(1)) === 'closes'
  );
}

/** Returns whether the line to corner 1 is the first side of a boundary that is numbered from corner 0. */
function startsAtCornerZero({ties, tieLegs, boundary}: LotClauses): boolean {
  const clause = tieLegs.at(-1) ?? ties.at(-1);
  const last = boundary.at(-1);
  return (
    !!clause &&
    !!last &&
    !clause.tie &&
    !clause.from &&
    getClosureVerdict(boundary) !== 'closes' &&
    (getEndCorner(last) === 0 ||
      getClosureVerdict([clause, ...boundary]) === 'closes')
  );
}

/** Where the wording leaves open whether the first line is a tie line or a side, closure decides. */
export function resolveTieLine(lot: LotClauses): LotClauses {
  const {ties, tieLegs, boundary} = lot;
  if (hasUnlabelledTieLine(lot)) {
    return {
      ...lot,
      ties: boundary.slice(0, 1),
      // Row numbers that count the tie line are not corner numbers.
      boundary: boundary
        .slice(1)
        .map(clause => ({...clause, label: undefined})),
      isTieInferred: true,
    };
  }
  if (!startsAtCornerZero(lot)) {
    return lot;
  }
  return {
    ...lot,
    ties: tieLegs.length > 0 ? ties : ties.slice(0, -1),
    tieLegs: tieLegs.slice(0, -1),
    boundary: [...[...ties, ...tieLegs].slice(-1), ...boundary],
  };
}
