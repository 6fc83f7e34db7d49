import type {CoordinateSet} from '@/domain/geodesy';

import type {BearingBasis, Course, CourseCorrection} from '../types';

/** UTF-16 offsets into the source text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

type WarningKind =
  | 'unreadableBearing'
  | 'unreadableDistance'
  | 'doubtfulBearing'
  | 'doubtfulDistance'
  | 'angleOutOfRange'
  | 'distanceOutOfRange'
  | 'cornerSequence'
  | 'unusedCourse'
  | 'unreadTieLine'
  | 'doubtfulTieLine'
  | 'unreadCoordinates'
  | 'unreadArea'
  | 'doubtfulArea'
  | 'magneticBearings'
  | 'azimuthOrigin'
  | 'multipleLots'
  | 'noCourses'
  | 'tooManyCourses'
  | 'textTooLong';

export interface DescriptionWarning {
  kind: WarningKind;
  /** Text for the user. */
  message: string;
  span: TextSpan;
  /** Set in a lot's list when the warning concerns a boundary course. */
  courseIndex?: number;
}

/** A course as written. An unreadable value is null; an out-of-range value is kept. */
export interface ParsedCourse {
  bearingDeg: number | null;
  distance: number | null;
  bearingText: string;
  span: TextSpan;
  warnings: DescriptionWarning[];
  /** Set if the text is a Sukat report that marks the course as corrected. */
  correction?: CourseCorrection;
}

/** One monument and the line from it to corner 1. */
export interface ParsedTie {
  /** Null if the text names a monument without a line. */
  line: ParsedCourse | null;
  pointText: string | null;
  coordinates: CoordinateSet | null;
}

export interface ParsedLot {
  name: string | null;
  /** The place named after "situated in". */
  locationText: string | null;
  /** Independent ties to corner 1, in the order written. */
  ties: ParsedTie[];
  /** The line of the first tie; null unless both of its values are readable. */
  tieLine: Course | null;
  /** The monument of the first tie. */
  tiePointText: string | null;
  courses: ParsedCourse[];
  /** True for a Sukat report whose last course was computed, not written on the title. */
  isLastCourseComputed: boolean;
  /** Square metres. */
  declaredArea: number | null;
  bearingBasis: BearingBasis | 'magnetic' | null;
  /** Includes the warnings of `courses` and of the first tie. */
  warnings: DescriptionWarning[];
}

/** The first lot of the text, with every lot in `lots`. */
export interface ParsedDescription extends ParsedLot {
  lots: ParsedLot[];
}

/** A value read from the text; null if it is absent or unreadable. */
export interface Reading<Value = number> {
  value: Value | null;
  warnings: DescriptionWarning[];
}
