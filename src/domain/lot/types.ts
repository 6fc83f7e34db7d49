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
