import {
  type GeographicPosition,
  type GridPosition,
  formatNumber,
} from '@/domain/geodesy';

import {computeCourseOffset} from '../traverse';
import type {LotReport, ReportTable} from './types';

const METRE_DECIMAL_COUNT = 3;
const DEGREE_DECIMAL_COUNT = 9;

function formatMetres(metres: number): string {
  return formatNumber(metres, METRE_DECIMAL_COUNT);
}

export function formatDegrees(degrees: number): string {
  return formatNumber(degrees, DEGREE_DECIMAL_COUNT);
}

function createTextColumns(...titles: string[]): ReportTable['columns'] {
  return titles.map(title => ({title, isNumeric: false}));
}

function createNumericColumns(...titles: string[]): ReportTable['columns'] {
  return titles.map(title => ({title, isNumeric: true}));
}

/** From and To are separate columns because a spreadsheet reads `1-2` as a date. */
export function createCourseTable({courses}: LotReport): ReportTable {
  return {
    columns: [
      ...createTextColumns('From', 'To', 'Bearing'),
      ...createNumericColumns('Distance (m)', 'Latitude (m)', 'Departure (m)'),
      ...createTextColumns('Note'),
    ],
    rows: courses.map(course => {
      const {easting, northing} = computeCourseOffset(course);
      return [
        course.from,
        course.to,
        course.bearingText,
        ...[course.distance, northing, easting].map(formatMetres),
        course.note,
      ];
    }),
  };
}

function formatGridCells({easting, northing}: GridPosition): string[] {
  return [easting, northing].map(formatMetres);
}

function formatGeographicCells({
  latitude,
  longitude,
}: GeographicPosition): string[] {
  return [latitude, longitude].map(formatDegrees);
}

export function createCornerTable({
  computation,
  location,
  tiePoint,
}: LotReport): ReportTable {
  const cornerColumns = createTextColumns('Corner');
  if (!location || !tiePoint) {
    return {
      columns: [
        ...cornerColumns,
        ...createNumericColumns('Easting (local)', 'Northing (local)'),
      ],
      rows: computation.corners.map((corner, index) => [
        String(index + 1),
        ...formatGridCells(corner),
      ]),
    };
  }
  const wgs84Title =
    tiePoint.datum === 'Luzon 1911' ? 'WGS84 approximate' : 'WGS84';
  return {
    columns: [
      ...cornerColumns,
      ...createNumericColumns(
        ...['Easting', 'Northing', 'Latitude', 'Longitude'].map(
          axis => `${axis} (${tiePoint.datum})`,
        ),
        `Latitude (${wgs84Title})`,
        `Longitude (${wgs84Title})`,
      ),
    ],
    rows: location.corners.map(({grid, geographic, wgs84}, index) => [
      String(index + 1),
      ...formatGridCells(grid),
      ...formatGeographicCells(geographic),
      ...formatGeographicCells(wgs84),
    ]),
  };
}
