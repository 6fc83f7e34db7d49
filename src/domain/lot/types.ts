import type {GridPosition, LocalDatum, Zone} from '@/domain/geodesy';

export interface Course {
  /** Azimuth in degrees, clockwise from north, in [0, 360). */
  bearingDeg: number;
  /** Metres. */
  distance: number;
  /** The bearing as written. */
  bearingText?: string;
}

/** Records how an accepted blunder correction made a course differ from the title. */
export type CourseCorrection =
  | {kind: 'changed'; asWritten: Course}
  | {kind: 'inserted'}
  | {kind: 'repeatRemoved'};

export interface LotCourse extends Course {
  id: string;
  bearingText: string;
  correction: CourseCorrection | null;
}

/** A lot's own copy of its monument, which dataset updates never change. */
export interface TiePoint extends GridPosition {
  /** ID of the source control point; null for a typed tie point. */
  pointId: string | null;
  name: string;
  surveyNumber: string | null;
  municipality: string | null;
  province: string | null;
  datum: LocalDatum;
  zone: Zone;
  isSample: boolean;
}

/** `true` rotates every course by the grid convergence at the tie point. */
export type BearingBasis = 'grid' | 'true';

/** Everything that the user enters for a lot. All results derive from it. */
export interface Lot {
  id: string;
  name: string;
  tiePoint: TiePoint | null;
  /** From the tie point to corner 1. */
  tieLine: LotCourse | null;
  /** Boundary courses as entered, without the tie line or a computed closing course. */
  courses: LotCourse[];
  /** Appends a computed course back to corner 1, so closure is not checked. */
  hasComputedClosingCourse: boolean;
  bearingBasis: BearingBasis;
  /** Square metres, as stated on the title. */
  declaredArea: number | null;
  /** Distributes the misclosure over the corners by the compass rule. */
  isAdjusted: boolean;
}

/** `notChecked` means that a course is computed, so the lot closes by construction. */
export type ClosureVerdict =
  'closes' | 'closesLoosely' | 'doesNotClose' | 'notChecked';

export interface Closure {
  /** Square metres enclosed by corners 1 to n; null with fewer than three courses. */
  area: number | null;
  /** Metres, without the tie line. */
  perimeter: number;
  /** Metres from the last course's end point to corner 1. */
  misclosure: number;
  /** The start point of each course, relative to corner 1. */
  corners: GridPosition[];
  /** The last course's end point, relative to corner 1. */
  endPoint: GridPosition;
}

export interface AreaComparison {
  declaredArea: number;
  /** Computed area minus declared area, in square metres. */
  difference: number;
  isInAgreement: boolean;
}

/**
 * All results of a lot. `corners`, `endPoint` and `tiePointOffset` are metres
 * from corner 1 along the grid axes. `corners`, `endPoint`, `gridCorners` and
 * `area` include the adjustment; the misclosure and verdict never do.
 */
export interface LotComputation extends Closure {
  /** Boundary courses as entered, then `closingCourse`. Course i starts at corner i. */
  courses: LotCourse[];
  closingCourse: LotCourse | null;
  tieLine: LotCourse | null;
  /** Position of the monument; null without a tie line. */
  tiePointOffset: GridPosition | null;
  /** `corners` in the tie point's zone and datum; null without a tie point or tie line. */
  gridCorners: GridPosition[] | null;
  /** Added to a written bearing to get its grid bearing; 0 unless the basis is true. */
  rotationDeg: number;
  /** From the last course's end point to corner 1, on the lot's bearing basis; null when exact. */
  misclosureBearingDeg: number | null;
  /** Null with fewer than three courses. */
  verdict: ClosureVerdict | null;
  isSelfCrossing: boolean;
  /** True when the lot does not close or crosses itself. */
  isAreaUnreliable: boolean;
  /** Null without a declared area or a computed area. */
  areaComparison: AreaComparison | null;
  /** True when the compass rule was applied. */
  isAdjusted: boolean;
}
