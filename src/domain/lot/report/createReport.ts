import {
  type GridPosition,
  convertLocalToWgs84,
  unprojectGridPosition,
} from '@/domain/geodesy';

import {hasGap} from '../plot';
import {
  COMPUTED_COURSE_NOTE,
  computeLot,
  describeCorrection,
  formatBearing,
  formatLotName,
  formatTiePointName,
  translatePosition,
} from '../traverse';
import type {Lot, LotComputation, LotCourse, TiePoint} from '../types';
import {listFields} from './fields';
import {listNotes} from './notes';
import type {
  LotReport,
  ReportCourse,
  ReportLocation,
  ReportPosition,
} from './types';

export const TIE_POINT_ID = 'TP';

/** A line break would end a DXF value, and XML forbids the other characters. */
function normalizeLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}\p{Cs}\uFFFE\uFFFF]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

function listCourses({
  tieLine,
  courses,
  closingCourse,
}: LotComputation): ReportCourse[] {
  const createCourse = (
    course: LotCourse,
    from: string,
    to: string,
  ): ReportCourse => {
    const {bearingDeg, distance, correction} = course;
    const line = {from, to, bearingDeg, distance};
    return course === closingCourse
      ? {
          ...line,
          bearingText: formatBearing(bearingDeg, 'second'),
          note: COMPUTED_COURSE_NOTE,
        }
      : {
          ...line,
          bearingText: formatBearing(bearingDeg),
          note: correction ? describeCorrection(correction) : '',
        };
  };
  return [
    ...(tieLine ? [createCourse(tieLine, TIE_POINT_ID, '1')] : []),
    ...courses.map((course, index) =>
      createCourse(
        course,
        String(index + 1),
        String(((index + 1) % courses.length) + 1),
      ),
    ),
  ];
}

function locateLot(
  tiePoint: TiePoint,
  computation: LotComputation,
): ReportLocation | null {
  const locatePosition = (grid: GridPosition): ReportPosition => {
    const geographic = unprojectGridPosition(grid, tiePoint.zone);
    return {grid, geographic, wgs84: convertLocalToWgs84(geographic)};
  };
  const corners = computation.gridCorners?.map(locatePosition) ?? [];
  const [firstCorner] = corners;
  if (!firstCorner) {
    return null;
  }
  const monument = locatePosition(tiePoint);
  const gapStart = hasGap(computation)
    ? locatePosition(translatePosition(firstCorner.grid, computation.endPoint))
    : null;
  return {
    monument,
    corners,
    outline: [...corners, gapStart ?? firstCorner],
    tieLine: [monument, firstCorner],
    gap: gapStart && [gapStart, firstCorner],
  };
}

/** `lot` needs at least three boundary courses: see `getMissingInput`. */
export function createReport(lot: Lot, createdAt: Date): LotReport {
  const {tiePoint, bearingBasis} = lot;
  const computation = computeLot(lot);
  const header = {
    name: normalizeLine(formatLotName(lot)),
    tiePoint: tiePoint && {...tiePoint, name: normalizeLine(tiePoint.name)},
    tiePointText:
      tiePoint &&
      normalizeLine(
        [formatTiePointName(tiePoint), tiePoint.province]
          .filter(Boolean)
          .join(', '),
      ),
    bearingBasis,
    computation,
  };
  return {
    ...header,
    createdAt,
    fields: listFields(header),
    notes: listNotes(lot, computation),
    courses: listCourses(computation),
    location: tiePoint && locateLot(tiePoint, computation),
  };
}

export function requireLocation({location}: LotReport): ReportLocation {
  if (!location) {
    throw new Error(
      'report.location is null: the lot has no tie point or no tie line',
    );
  }
  return location;
}
