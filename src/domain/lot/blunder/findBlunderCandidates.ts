import {classifyClosure, computeClosure} from '../traverse';
import type {Course} from '../types';
import {computeCornerAngleOdds} from './cornerAngles';
import {
  type Hypothesis,
  createWrittenBoundary,
  listEditHypotheses,
  listMissingCourseHypotheses,
  scoreOtherCauses,
} from './hypotheses';
import type {BlunderCandidate} from './types';

const MAX_CANDIDATE_COUNT = 3;
const MIN_PROBABILITY = 0.005;
const NEGLIGIBLE_SHARE = 1e-4;

/** Bounds the number of linear-time verifications. */
const SHORTLIST_LENGTH = 12;

/** Merges the hypotheses that yield the same course. The first of them names the kind. */
function mergeEquivalents(hypotheses: readonly Hypothesis[]): Hypothesis[] {
  const merged = new Map<string, Hypothesis>();
  for (const hypothesis of hypotheses) {
    const {courseIndex, course, score} = hypothesis;
    const key = [
      courseIndex,
      course.bearingDeg.toFixed(6),
      course.distance,
    ].join();
    const first = merged.get(key);
    merged.set(
      key,
      first ? {...first, score: first.score + score} : hypothesis,
    );
  }
  return Array.from(merged.values());
}

function compareScores(left: Hypothesis, right: Hypothesis): number {
  return right.score - left.score;
}

function sumScores(hypotheses: readonly Hypothesis[]): number {
  return hypotheses.reduce((sum, {score}) => sum + score, 0);
}

/** Drops the hypotheses that are too improbable for their corner angles to matter, and rescores the rest. */
function weighCornerAngles(
  courses: readonly Course[],
  hypotheses: readonly Hypothesis[],
  otherScore: number,
): Hypothesis[] {
  const minScore = NEGLIGIBLE_SHARE * (sumScores(hypotheses) + otherScore);
  return hypotheses
    .filter(({score}) => score >= minScore)
    .map(hypothesis => ({
      ...hypothesis,
      score: hypothesis.score * computeCornerAngleOdds(courses, hypothesis),
    }));
}

function isOpenBoundary(courses: readonly Course[]): boolean {
  return classifyClosure(courses, computeClosure(courses)) === 'doesNotClose';
}

function applyHypothesis(
  courses: readonly Course[],
  {kind, courseIndex, course}: Hypothesis,
): Course[] {
  return [
    ...courses.slice(0, courseIndex),
    ...(kind === 'repeatedCourse' ? [] : [course]),
    ...courses.slice(kind === 'missingCourse' ? courseIndex : courseIndex + 1),
  ];
}

/**
 * Returns up to three single corrections that make the boundary close, most
 * probable first, by Bayes' rule over the kind of error, the remaining
 * misclosure, the declared area and the corner angles. A boundary that closes,
 * even loosely, has none.
 */
export function findBlunderCandidates(
  boundaryCourses: readonly Course[],
  declaredArea: number | null,
): BlunderCandidate[] {
  if (!isOpenBoundary(boundaryCourses)) {
    return [];
  }

  const boundary = createWrittenBoundary(
    boundaryCourses,
    computeClosure(boundaryCourses),
    declaredArea,
  );
  const otherScore = scoreOtherCauses(boundary);
  const hypotheses = weighCornerAngles(
    boundaryCourses,
    [...listEditHypotheses(boundary), ...listMissingCourseHypotheses(boundary)],
    otherScore,
  );
  const totalScore = sumScores(hypotheses) + otherScore;
  const shortlist = hypotheses
    .filter(({score}) => score >= MIN_PROBABILITY * totalScore)
    .sort(compareScores)
    .slice(0, SHORTLIST_LENGTH);

  return mergeEquivalents(shortlist)
    .filter(
      hypothesis =>
        !isOpenBoundary(applyHypothesis(boundaryCourses, hypothesis)),
    )
    .sort(compareScores)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({score, ...candidate}) => ({
      ...candidate,
      probability: score / totalScore,
    }));
}
