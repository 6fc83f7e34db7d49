import type {Course} from '../types';

export type BlunderKind =
  | 'northSouth'
  | 'eastWest'
  | 'reversedLine'
  | 'bearingDigit'
  | 'bearingTransposition'
  | 'distanceDigit'
  | 'distanceTransposition'
  | 'decimalPoint'
  | 'missingDigit'
  | 'extraDigit'
  | 'repeatedCourse'
  | 'missingCourse';

/** One copying error that could have produced a written course. */
export interface CourseEdit {
  kind: BlunderKind;
  /** The corrected course, the course to insert, or the repeat to remove. */
  course: Course;
  /** Probability of this particular error among the errors of its kind in one course. */
  weight: number;
}

export interface BlunderCandidate extends Omit<CourseEdit, 'weight'> {
  /** Boundary course to replace or remove. A missing course is inserted at this index. */
  courseIndex: number;
  /** Posterior probability, given that the cause may also be none of the candidates. */
  probability: number;
}
