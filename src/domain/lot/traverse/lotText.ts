import type {
  AreaComparison,
  BearingBasis,
  ClosureVerdict,
  CourseCorrection,
  Lot,
  LotComputation,
  TiePoint,
} from '../types';
import {MIN_CORNER_COUNT} from './closure';
import {formatBearing} from './formatBearing';
import {
  formatArea,
  formatClosureRatio,
  formatDistance,
  formatHectares,
  formatMisclosure,
} from './formatQuantities';

export const TIE_LINE_LABEL = 'TP–1';

/** Reports print it beside the course, and the description parser reads it back. */
export const COMPUTED_COURSE_NOTE = 'Computed closing course';

export const VERDICT_LABELS: Record<ClosureVerdict, string> = {
  closes: 'Closes',
  closesLoosely: 'Closes loosely',
  doesNotClose: 'Does not close',
  notChecked: 'Closure not checked',
};

export const SELF_CROSSING_MESSAGE = 'The boundary crosses itself';

export const BEARING_BASIS_LABELS: Record<BearingBasis, string> = {
  grid: 'Grid',
  true: 'True',
};

/** `1–2` for index 0. The last of three or more courses returns to corner 1: `5–1`. */
export function formatCourseLabel(
  courseIndex: number,
  courseCount: number,
): string {
  const isLastCourse =
    courseCount >= MIN_CORNER_COUNT && courseIndex === courseCount - 1;
  return `${courseIndex + 1}–${isLastCourse ? 1 : courseIndex + 2}`;
}

export function formatLotName({name}: Pick<Lot, 'name'>): string {
  return name.trim() || 'Untitled lot';
}

/** `BLLM 5, CAD-355, Tagaytay`. A monument ID alone is not unique. */
export function formatTiePointName({
  name,
  surveyNumber,
  municipality,
}: TiePoint): string {
  return [name, surveyNumber, municipality].filter(Boolean).join(', ');
}

/** `Closes 1 : 68,000` or `Does not close: 9.982 m short of corner 1`; null without a verdict. */
export function describeVerdict(computation: LotComputation): string | null {
  const {verdict, misclosure, misclosureBearingDeg} = computation;
  switch (verdict) {
    case null:
      return null;
    case 'notChecked':
      return VERDICT_LABELS[verdict];
    case 'doesNotClose':
      return `${VERDICT_LABELS[verdict]}: ${formatMisclosure(misclosure)} short of corner 1`;
    case 'closes':
    case 'closesLoosely':
      return misclosureBearingDeg === null
        ? `${VERDICT_LABELS[verdict]} · ${formatClosureRatio(computation)}`
        : `${VERDICT_LABELS[verdict]} ${formatClosureRatio(computation)}`;
  }
}

/** `0.004 m, N 12°30′ E to corner 1`; null when closure is not measured. */
export function describeMisclosure({
  verdict,
  misclosure,
  misclosureBearingDeg,
}: LotComputation): string | null {
  if (verdict === null || verdict === 'notChecked') {
    return null;
  }
  return misclosureBearingDeg === null
    ? formatMisclosure(misclosure)
    : `${formatMisclosure(misclosure)}, ${formatBearing(misclosureBearingDeg, 'minute')} to corner 1`;
}

/** Returns the words that accompany the area wherever it appears, such as `adjusted, unreliable`. Usually empty. */
export function formatAreaQualifier({
  isAdjusted,
  isAreaUnreliable,
}: LotComputation): string {
  return [isAdjusted && 'adjusted', isAreaUnreliable && 'unreliable']
    .filter(Boolean)
    .join(', ');
}

/** `6,709.24 m²` or `20,691.41 m² (2.0691 ha, unreliable)`; null without an area. */
export function describeArea(computation: LotComputation): string | null {
  const {area} = computation;
  if (area === null) {
    return null;
  }
  const notes = [formatHectares(area), formatAreaQualifier(computation)]
    .filter(Boolean)
    .join(', ');
  return notes ? `${formatArea(area)} (${notes})` : formatArea(area);
}

/** `0.24 m² more than the title`. */
export function describeAreaDifference({difference}: AreaComparison): string {
  const magnitude = formatArea(Math.abs(difference));
  if (magnitude === formatArea(0)) {
    return `${magnitude} from the title`;
  }
  return `${magnitude} ${difference > 0 ? 'more' : 'less'} than the title`;
}

export function describeCorrection(correction: CourseCorrection): string {
  switch (correction.kind) {
    case 'changed': {
      const {bearingDeg, bearingText, distance} = correction.asWritten;
      return `As written: ${bearingText ?? formatBearing(bearingDeg)}, ${formatDistance(distance)}`;
    }
    case 'inserted':
      return 'Added: not on the title';
    case 'repeatRemoved':
      return 'Written twice on the title';
  }
}
