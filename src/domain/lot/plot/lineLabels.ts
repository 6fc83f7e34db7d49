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
  estimateBlockWidth,
  estimateTextWidth,
  listPointCandidates,
  placeFirstFree,
} from './labels';
import type {PlotLabel, PlotLabelRole} from './types';

interface LabelledLine {
  segment: Segment;
  outerSide: Side;
  role: PlotLabelRole;
}

/** Texts parallel to a line, in reading order. */
interface Arrangement {
  texts: readonly string[];
  /** Outermost first. Row 1 is next to the line on its outer side, and row -1 on its inner side. */
  rows: readonly number[];
}

/** A line shorter than this, in plot units, has no room for any label. */
export const MIN_LABELLED_LENGTH = estimateTextWidth('1.11 m', LABEL_FONT_SIZE);

const FIRST_ROW_OFFSET = 10;
const ROW_HEIGHT = LABEL_FONT_SIZE + 1.5;

/** Positions to try along a line, as fractions of its length. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];

/** Plot units from a short line at which to try a horizontal label. */
const HIGHLIGHT_DISTANCES = [6, 16, 30, 46, 64];

/** `parts` is one or two texts. */
function listArrangements(parts: readonly string[]): Arrangement[] {
  const joined = [parts.join(' · ')];
  return [
    {texts: joined, rows: [1]},
    {texts: parts, rows: [1, -1]},
    {texts: joined, rows: [-1]},
    {texts: parts, rows: [2, 1]},
    {texts: parts, rows: [-1, -2]},
  ].filter(({texts, rows}) => texts.length === rows.length);
}

/** Places the first of `arrangements` that is free and no longer than the line. */
function placeAlongLine(
  arrangements: readonly Arrangement[],
  {segment, outerSide, role}: LabelledLine,
  collisions: CollisionIndex,
): PlotLabel[] {
  const length = measureDistance(segment.start, segment.end);
  const direction = getDirection(segment);
  const normal = getLeftNormal(direction);
  const angleDeg = computeUprightAngle(direction);
  const isTextReversed = angleDeg === -90 ? direction.y > 0 : direction.x < 0;
  const isOuterSideAbove = (outerSide === 1) !== isTextReversed;

  for (const {texts, rows} of arrangements) {
    const halfWidth = estimateBlockWidth(texts) / 2;
    const offsets = (isOuterSideAbove ? rows : [...rows].reverse()).map(
      row =>
        outerSide *
        Math.sign(row) *
        (FIRST_ROW_OFFSET + (Math.abs(row) - 1) * ROW_HEIGHT),
    );
    const candidates = LABEL_FRACTIONS.filter(
      fraction => halfWidth <= length * Math.min(fraction, 1 - fraction),
    )
      .map(fraction => interpolatePoint(segment, fraction))
      .map(anchor =>
        texts.map((text, index) => ({
          ...createLabel(
            role,
            text,
            movePoint(anchor, normal, offsets[index] ?? 0),
          ),
          angleDeg,
        })),
      );
    const labels = placeFirstFree(candidates, collisions);
    if (labels.length > 0) {
      return labels;
    }
  }
  return [];
}

export function formatCourseParts({
  bearingDeg,
  distance,
}: Course): [bearing: string, distance: string] {
  return [formatBearing(bearingDeg, 'second'), formatDistance(distance)];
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
  const parts = formatCourseParts(course);
  const distanceArrangements = [1, -1].map(row => ({
    texts: [parts[1]],
    rows: [row],
  }));
  return placeAlongLine(
    [...listArrangements(parts), ...distanceArrangements],
    line,
    collisions,
  );
}

/** Places one or two texts along a line or, if it is too short, near it. Their colour must identify the line. */
export function placeHighlightLabel(
  parts: readonly string[],
  line: LabelledLine,
  collisions: CollisionIndex,
): PlotLabel[] {
  const labels = placeAlongLine(listArrangements(parts), line, collisions);
  if (labels.length > 0) {
    return labels;
  }
  const midpoint = interpolatePoint(line.segment, 0.5);
  return placeFirstFree(
    HIGHLIGHT_DISTANCES.flatMap(distance =>
      listPointCandidates(line.role, parts, midpoint, distance),
    ),
    collisions,
  );
}
