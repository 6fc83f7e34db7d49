import type {BlunderCandidate} from './types';

/** The first candidate stands out when it is this many times as probable as the second. */
const DECISIVE_ODDS = 3;

type BlunderConclusion =
  /** The first candidate stands out. */
  | 'likely'
  /** Several candidates fit about equally. */
  | 'ambiguous'
  /** The first candidate is a missing course, which closure cannot confirm. */
  | 'unverifiable'
  /** The cause is more probably none of the candidates. */
  | 'unexplained';

export function classifyCandidates(
  candidates: readonly BlunderCandidate[],
): BlunderConclusion {
  const [first, second] = candidates;
  const totalProbability = candidates.reduce(
    (sum, {probability}) => sum + probability,
    0,
  );
  if (!first || totalProbability < 0.5) {
    return 'unexplained';
  }
  if (first.kind === 'missingCourse') {
    return 'unverifiable';
  }
  return second && first.probability < DECISIVE_ODDS * second.probability
    ? 'ambiguous'
    : 'likely';
}
