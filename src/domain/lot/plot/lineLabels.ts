import {formatBearing, formatDistance} from '../traverse';
import type {Course} from '../types';
import type {CollisionIndex} from './CollisionIndex';
import type {Side} from './boundary';
import {
  type Segment,
  getDirection,
  getLeftNormal,
  interpolatePoint,
  measureDistance,
  movePoint,
} from './geometry';
import {
  LABEL_FONT_SIZE,
  computeUprightAngle,
  createLabel,
  estimateTextWidth,
  listPointCandidates,
  placeFirstFree,
} from './labels';
import type {PlotLabel, PlotLabelRole} from './types';

/** Text parallel to a line. Row 1 is next to it on the outer side, and row -1 on the inner side. */
type LabelRow = readonly [text: string, row: number];

export interface LabelledLine {
  segment: Segment;
  outerSide: Side;
  role: PlotLabelRole;
}

/** A line shorter than this, in plot units, has no room for any label. */
export const MIN_LABELLED_LENGTH = estimateTextWidth('1.11 m', LABEL_FONT_SIZE);

const FIRST_ROW_OFFSET = 10;
const ROW_HEIGHT = LABEL_FONT_SIZE + 1.5;

/** Positions to try along a line, as fractions of its length. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];

/** Plot units from a short line at which to try a horizontal label. */
const HIGHLIGHT_DISTANCES = [6, 16, 30, 46];

/** Places the first of `arrangements` that is free. Returns no labels if none is. */
function placeRows(
  arrangements: readonly (readonly LabelRow[])[],
  {segment, outerSide, role}: LabelledLine,
  collisions: CollisionIndex,
): PlotLabel[] {
  const length = measureDistance(segment.start, segment.end);
  const direction = getDirection(segment);
  const normal = getLeftNormal(direction);
  const angleDeg = computeUprightAngle(direction);

  for (const rows of arrangements) {
    const width = Math.max(
      ...rows.map(([text]) => estimateTextWidth(text, LABEL_FONT_SIZE)),
    );
    const fractions = LABEL_FRACTIONS.filter(
      fraction => width / 2 <= length * Math.min(fraction, 1 - fraction),
    );
    const candidates = fractions.map(fraction =>
      rows.map(([text, row]) => {
        const offset = FIRST_ROW_OFFSET + (Math.abs(row) - 1) * ROW_HEIGHT;
        const center = movePoint(
          interpolatePoint(segment, fraction),
          normal,
          outerSide * Math.sign(row) * offset,
        );
        return {...createLabel(role, text, center), angleDeg};
      }),
    );
    const labels = placeFirstFree(candidates, collisions);
    if (labels.length > 0) {
      return labels;
    }
  }
  return [];
}

export function formatLineText({bearingDeg, distance}: Course): string {
  return `${formatBearing(bearingDeg, 'second')} · ${formatDistance(distance)}`;
}

/**
 * Places the bearing and distance, or the distance alone, within the length of
 * the line: a longer label could be read as that of the next course.
 */
export function placeCourseLabel(
  course: Course,
  line: LabelledLine,
  collisions: CollisionIndex,
): PlotLabel[] {
  const bearing = formatBearing(course.bearingDeg, 'second');
  const distance = formatDistance(course.distance);
  const combined = formatLineText(course);
  // prettier-ignore
  const arrangements: LabelRow[][] = [
    [[combined, 1]],
    [[bearing, 1], [distance, -1]],
    [[combined, -1]],
    [[bearing, 2], [distance, 1]],
    [[distance, 1]],
    [[distance, -1]],
  ];
  return placeRows(arrangements, line, collisions);
}

/** Places `text` along a line or, if it is too short, near it. The text's colour must identify the line. */
export function placeHighlightLabel(
  text: string,
  line: LabelledLine,
  collisions: CollisionIndex,
): PlotLabel[] {
  const labels = placeRows([[[text, 1]], [[text, -1]]], line, collisions);
  if (labels.length > 0) {
    return labels;
  }
  const label = createLabel(
    line.role,
    text,
    interpolatePoint(line.segment, 0.5),
  );
  return placeFirstFree(
    HIGHLIGHT_DISTANCES.flatMap(distance =>
      listPointCandidates(label, distance),
    ),
    collisions,
  );
}
