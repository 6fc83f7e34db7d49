import type {GridPosition} from '@/domain/geodesy';

import {computeBounds, computeUprightAngle, getExtent} from '../plot';
import {
  computeCourseOffset,
  formatDistance,
  translatePosition,
} from '../traverse';
import {requireLocation} from './createReport';
import {
  encodeDxf,
  formatPointEntity,
  formatPolylineEntity,
  formatTextEntity,
} from './dxfWriter';
import {formatSummaryLines} from './fields';
import type {LotReport, ReportCourse, ReportPosition} from './types';

/** Of the lot's extent: about 2 mm when the lot fills an A4 sheet. */
const TEXT_HEIGHT_RATIO = 1 / 80;

/** Of a course's distance: the greatest height at which its bearing fits along it. */
const COURSE_TEXT_HEIGHT_RATIO = 1 / 16;

/** A corner number is shorter than a bearing, so it can be this much taller. */
const NAME_HEIGHT_FACTOR = 4;

/** Metres. A height that rounds to zero is invalid. */
const MIN_TEXT_HEIGHT = 0.001;

const LINE_SPACING = 1.7;

function listGridPositions(
  positions: readonly ReportPosition[],
): GridPosition[] {
  return positions.map(({grid}) => grid);
}

/** Returns the start point's name, the bearing above the line and the distance below it. */
function formatCourseLabels(
  course: ReportCourse,
  start: GridPosition,
  end: GridPosition,
  maxHeight: number,
): string[] {
  const height = Math.max(
    MIN_TEXT_HEIGHT,
    Math.min(maxHeight, course.distance * COURSE_TEXT_HEIGHT_RATIO),
  );
  const nameHeight = Math.min(maxHeight, NAME_HEIGHT_FACTOR * height);
  const angleDeg = -computeUprightAngle({
    x: end.easting - start.easting,
    y: start.northing - end.northing,
  });
  const {center} = computeBounds([start, end]);
  const formatLineText = (text: string, offset: number) =>
    formatTextEntity('LABELS', {
      text,
      position: translatePosition(
        center,
        computeCourseOffset({bearingDeg: -angleDeg, distance: offset}),
      ),
      height,
      angleDeg,
      isCentered: true,
    });
  return [
    formatTextEntity('LABELS', {
      text: course.from,
      position: translatePosition(start, {
        easting: nameHeight / 2,
        northing: nameHeight / 2,
      }),
      height: nameHeight,
    }),
    formatLineText(course.bearingText, height),
    formatLineText(formatDistance(course.distance), -height),
  ];
}

/** DXF R12 in metres, with X the easting and Y the northing on the tie point's datum and zone. */
export function createDxf(report: LotReport): Uint8Array {
  const {corners, gap, monument, outline, tieLine} = requireLocation(report);
  const bounds = computeBounds(listGridPositions(outline));
  const extent = getExtent(bounds);
  const height = Math.max(MIN_TEXT_HEIGHT, extent * TEXT_HEIGHT_RATIO);
  const traverse = listGridPositions([monument, ...outline]);
  const noteLines = [
    ...formatSummaryLines(report),
    ...report.courses
      .filter(({note}) => note)
      .map(({from, to, note}) => `${from}-${to}: ${note}`),
  ];

  const entities = [
    formatPolylineEntity(
      'BOUNDARY',
      listGridPositions(gap ? outline : corners),
      {isClosed: !gap},
    ),
    ...(gap
      ? [formatPolylineEntity('MISCLOSURE', listGridPositions(gap))]
      : []),
    ...corners.map(({grid}) => formatPointEntity('CORNERS', grid)),
    formatPolylineEntity('TIE_LINE', listGridPositions(tieLine)),
    formatPointEntity('TIE_LINE', monument.grid),
    ...report.courses.flatMap((course, index) => {
      const [start, end] = traverse.slice(index, index + 2);
      return start && end ? formatCourseLabels(course, start, end, height) : [];
    }),
    ...noteLines.map((text, index) => {
      const offset = {
        easting: bounds.width / 2 + 8 * height,
        northing: bounds.height / 2 - index * LINE_SPACING * height,
      };
      return formatTextEntity('NOTES', {
        text,
        position: translatePosition(bounds.center, offset),
        height,
      });
    }),
  ];
  return encodeDxf(
    entities,
    {center: bounds.center, width: 2.4 * extent, height: 1.4 * extent},
    height / 2,
  );
}
