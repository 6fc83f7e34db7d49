import type {Course} from '../types';
import {subtractAngles} from './bearingEdits';
import type {Hypothesis} from './hypotheses';

/**
 * How a clockwise boundary turns at a corner, in degrees to the right: often
 * little or by about a right angle, and in subdivisions by exactly one. The
 * shares are rough; the rest is uniform.
 */
const TURN_PEAKS = [
  {turnDeg: 0, widthDeg: 20, share: 0.35},
  {turnDeg: 90, widthDeg: 20, share: 0.25},
  {turnDeg: 90, widthDeg: 0.5, share: 0.08},
  {turnDeg: 180, widthDeg: 0.5, share: 0.02},
];
const UNIFORM_SHARE = 0.3;

/** Returns the density of `turnDeg` as a multiple of the uniform density. Each peak is a Cauchy distribution. */
function computeTurnDensity(turnDeg: number): number {
  return TURN_PEAKS.reduce(
    (sum, peak) =>
      sum +
      (360 * peak.share * peak.widthDeg) /
        (Math.PI *
          (peak.widthDeg ** 2 + subtractAngles(turnDeg, peak.turnDeg) ** 2)),
    UNIFORM_SHARE,
  );
}

/**
 * Returns how much more usual the corners of `courses` become with `hypothesis`.
 * It separates changes that close equally well, such as those to opposite sides.
 */
export function computeCornerAngleOdds(
  courses: readonly Course[],
  {kind, courseIndex, course}: Hypothesis,
): number {
  const previous = courses.at(courseIndex - 1);
  const written = courses[courseIndex % courses.length];
  const next =
    kind === 'missingCourse'
      ? written
      : courses[(courseIndex + 1) % courses.length];
  if (!previous || !written || !next) {
    return 1;
  }
  const getDensity = (from: Course, to: Course) =>
    computeTurnDensity(to.bearingDeg - from.bearingDeg);
  const writtenDensity =
    getDensity(previous, written) *
    (kind === 'missingCourse' ? 1 : getDensity(written, next));
  return (
    (getDensity(previous, course) * getDensity(course, next)) / writtenDensity
  );
}
