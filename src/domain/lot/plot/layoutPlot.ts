import {formatMisclosure} from '../traverse';
import type {Course, LotComputation} from '../types';
import {CollisionIndex, createRectCapsules} from './CollisionIndex';
import {CornerLayout} from './CornerLayout';
import {
  type LotShape,
  drawBoundary,
  drawProposedBoundary,
  projectBoundary,
} from './boundary';
import {placeCaption} from './caption';
import {
  type Segment,
  type Size,
  clipSegment,
  measureDistance,
} from './geometry';
import {computeGridLines} from './grid';
import {drawLegend, getLegendRects} from './legend';
import {
  MIN_LABELLED_LENGTH,
  formatCourseParts,
  placeCourseLabel,
  placeHighlightLabel,
} from './lineLabels';
import {formatSegmentPath} from './pathData';
import {drawTieLine, placeMonumentLabel} from './tieLine';
import type {
  PlotFrame,
  PlotLabel,
  PlotLayout,
  PlotLineId,
  PlotMedium,
  PlotPaths,
  VisibleLine,
} from './types';
import type {Viewport} from './viewport';

/** Bounds the work for a boundary that crosses the frame thousands of times. */
const MAX_LABELLED_LINE_COUNT = 80;

interface PlotOptions {
  medium?: PlotMedium;
  selectedLineId?: PlotLineId | null;
  tiePointName?: string | null;
  /** A second outline, such as the lot after a correction. */
  proposedShape?: LotShape | null;
  /** Text for the middle of the lot. */
  captionLines?: readonly string[];
}

function getLineCourse(
  {courses, tieLine}: LotComputation,
  id: PlotLineId,
): Course | null {
  return id === 'tieLine' ? tieLine : (courses[id] ?? null);
}

function findVisibleCourses(
  segments: readonly Segment[],
  frame: Size,
): VisibleLine[] {
  const lines: VisibleLine[] = [];
  segments.forEach((fullSegment, id) => {
    const segment = clipSegment(fullSegment, frame);
    if (segment) {
      lines.push({id, segment});
    }
  });
  return lines;
}

function measureLine({segment}: VisibleLine): number {
  return measureDistance(segment.start, segment.end);
}

/**
 * Lays out a survey plan of the part of a lot that `viewport` shows. Labels are
 * placed greedily in order of importance, and one that would overlap anything
 * is left out, so more of them appear at a larger scale.
 */
export function layoutPlot(
  computation: LotComputation,
  viewport: Viewport,
  frame: PlotFrame,
  {
    medium = 'screen',
    selectedLineId,
    tiePointName,
    proposedShape,
    captionLines,
  }: PlotOptions = {},
): PlotLayout {
  const collisions = new CollisionIndex(frame);
  [...frame.reservedRects, ...getLegendRects(frame)]
    .flatMap(createRectCapsules)
    .forEach(capsule => collisions.addCapsule(capsule));

  const boundary = projectBoundary(computation, viewport, frame);
  const {outerSide, gap} = boundary;
  const corners = new CornerLayout(boundary, frame, collisions, medium);
  corners.placeCenteredBadges();
  const boundaryPaths = drawBoundary(computation, boundary, frame, collisions);
  const proposedBoundary = proposedShape
    ? drawProposedBoundary(proposedShape, viewport, frame, collisions)
    : '';
  const tie = drawTieLine(computation, viewport, frame, collisions);

  const visibleLines = findVisibleCourses(boundary.segments, frame);
  if (tie?.visiblePart) {
    visibleLines.push({id: 'tieLine', segment: tie.visiblePart});
  }
  const selectedLine = visibleLines.find(({id}) => id === selectedLineId);
  const selectedCourse =
    selectedLine && getLineCourse(computation, selectedLine.id);
  const labels: PlotLabel[] = [];

  corners.placeNumber(0);
  if (selectedLine && selectedCourse) {
    corners.placeLineNumbers(selectedLine.id);
    const line = {
      segment: selectedLine.segment,
      outerSide,
      role: 'selection',
    } as const;
    labels.push(
      ...placeHighlightLabel(
        formatCourseParts(selectedCourse),
        line,
        collisions,
      ),
    );
  }
  if (tie) {
    labels.push(
      ...placeMonumentLabel(
        tiePointName || 'Tie point',
        tie.monument,
        collisions,
      ),
    );
  }
  const longestLines = visibleLines
    .filter(
      line => line !== selectedLine && measureLine(line) >= MIN_LABELLED_LENGTH,
    )
    .sort((left, right) => measureLine(right) - measureLine(left))
    .slice(0, MAX_LABELLED_LINE_COUNT);
  longestLines.forEach(({id}) => corners.placeLineNumbers(id));
  corners.placeRemainingNumbers();
  if (gap) {
    const text = `Gap ${formatMisclosure(computation.misclosure)}`;
    labels.push(
      ...placeHighlightLabel(
        [text],
        {segment: gap, outerSide, role: 'gap'},
        collisions,
      ),
    );
  }
  for (const {id, segment} of longestLines) {
    const course = getLineCourse(computation, id);
    if (course) {
      const role = id === 'tieLine' ? 'tie' : 'course';
      labels.push(
        ...placeCourseLabel(course, {segment, outerSide, role}, collisions),
      );
    }
  }
  if (captionLines) {
    labels.push(...placeCaption(captionLines, boundary, collisions));
  }

  const cornerDrawing = corners.drawMarkers();
  const legend = drawLegend(viewport.scale, frame);
  const paths: PlotPaths = {
    grid: computeGridLines(computation, viewport, frame)
      .map(formatSegmentPath)
      .join(''),
    proposedBoundary,
    selection: selectedLine ? formatSegmentPath(selectedLine.segment) : '',
    ...boundaryPaths,
    ...tie?.paths,
    ...cornerDrawing.paths,
    ...legend.paths,
  };
  return {
    paths,
    labels: [...legend.labels, ...cornerDrawing.labels, ...labels],
    visibleLines,
  };
}
