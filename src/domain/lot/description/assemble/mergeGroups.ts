import {MIN_CORNER_COUNT} from '../../traverse';
import {
  type LotClauses,
  endsAtBeginning,
  getClosureVerdict,
  getStartCorner,
} from './clause';

/** Characters between two courses that follow each other in one sentence or table. */
const MAX_GAP_LENGTH = 120;

/**
 * A new group starts wherever a line reaches corner 1. If `group` does not close
 * there and `next` follows on, it is the tie line of `next`, or both are one boundary.
 */
function joinGroups(group: LotClauses, next: LotClauses): LotClauses | null {
  const last = group.boundary.at(-1);
  const [first] = next.boundary;
  if (
    !last ||
    !first ||
    first.beginning ||
    next.ties.length > 0 ||
    first.first.start - last.last.end > MAX_GAP_LENGTH ||
    getClosureVerdict(group.boundary) === 'closes'
  ) {
    return null;
  }
  const boundary = [...group.boundary, ...next.boundary];
  if (
    getClosureVerdict(boundary) === 'closes' &&
    getClosureVerdict(next.boundary) !== 'closes'
  ) {
    return {...group, boundary};
  }
  const isTieLine =
    endsAtBeginning(last) &&
    getStartCorner(first) === 1 &&
    group.boundary.every(leg => getStartCorner(leg) === null);
  const tieLegs = [...group.tieLegs, ...group.boundary];
  const ties = group.ties.length > 0 ? group.ties : tieLegs.splice(0, 1);
  return isTieLine ? {...next, ties, tieLegs} : null;
}

function joinGroupPairs(groups: readonly LotClauses[]): LotClauses[] {
  const result: LotClauses[] = [];
  groups.forEach((group, index) => {
    // A group is joined once at most, which keeps the time linear.
    const previous = groups[index - 1];
    const joined =
      previous && previous === result.at(-1) && joinGroups(previous, group);
    if (joined) {
      result.pop();
    }
    result.push(joined || group);
  });
  return result;
}

/** Drops groups that are too short to be lots. One that is only a tie line passes to a lot that has none. */
function mergeShortGroups(groups: readonly LotClauses[]): LotClauses[] {
  const isLot = ({ties, boundary}: LotClauses) =>
    boundary.length >= (ties.length > 0 ? 1 : MIN_CORNER_COUNT);
  const lots = groups.filter(isLot);
  let lot =
    lots[0] ?? groups.find(({boundary}) => boundary.length > 0) ?? groups[0];
  if (!lot) {
    return [];
  }
  for (const group of groups) {
    if (isLot(group) || group === lot) {
      lot = group;
    } else if (group.boundary.length === 0 && lot.ties.length === 0) {
      // Some tables state the tie line after the boundary.
      lot.ties = group.ties;
      lot.tieLegs = group.tieLegs;
    }
  }
  return lots.length > 0 ? lots : [lot];
}

/** Reduces consecutive `groups` of clauses to those that are lots, which it modifies. */
export function mergeGroups(groups: readonly LotClauses[]): LotClauses[] {
  return mergeShortGroups(joinGroupPairs(groups));
}
