import type {GeographicPosition, GridPosition} from '@/domain/geodesy';

import type {BearingBasis, Course, LotComputation, TiePoint} from '../types';

export interface ReportField {
  label: string;
  /** For a quantity, the number alone and ungrouped, so that a spreadsheet reads it. */
  value: string;
  unit?: 'm' | 'm²';
}

export interface ReportNote {
  text: string;
  /** True when the reader must not rely on the figures without knowing it. */
  isWarning: boolean;
}

/** A course on the lot's bearing basis, never adjusted. */
export interface ReportCourse extends Course {
  /** `TP` or a corner number. */
  from: string;
  to: string;
  bearingText: string;
  /** Empty unless the course was corrected or computed. */
  note: string;
}

export interface ReportPosition {
  grid: GridPosition;
  /** On the tie point's datum. */
  geographic: GeographicPosition;
  wgs84: GeographicPosition;
}

export interface ReportLocation {
  monument: ReportPosition;
  corners: ReportPosition[];
  /** The corners, then the end of the last course: corner 1 unless there is a gap. */
  outline: ReportPosition[];
  /** The monument and corner 1. */
  tieLine: ReportPosition[];
  /** The end of the last course and corner 1; null if the boundary is closed. */
  gap: ReportPosition[] | null;
}

/** What every export format states. Each text is one line, without control characters. */
export interface LotReport {
  name: string;
  createdAt: Date;
  computation: LotComputation;
  bearingBasis: BearingBasis;
  tiePoint: TiePoint | null;
  /** The monument with its survey and town; null without a tie point. */
  tiePointText: string | null;
  fields: ReportField[];
  notes: ReportNote[];
  /** The tie line, if there is one, then the boundary. */
  courses: ReportCourse[];
  /** Null without a tie point or a tie line. */
  location: ReportLocation | null;
}

export interface ReportTable {
  columns: {title: string; isNumeric: boolean}[];
  rows: string[][];
}
