import {
  type GridPosition,
  RADIANS_PER_DEGREE,
  normalizeAzimuth,
} from '@/domain/geodesy';

import type {Closure, Course} from '../types';

export const MIN_CORNER_COUNT = 3;

export const ORIGIN: GridPosition = {easting: 0, northing: 0};

/** Returns a course's departure (easting) and latitude (northing). Cardinal directions are exact. */
export function computeCourseOffset({
  bearingDeg,
  distance,
}: Course): GridPosition {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const axisAngleDeg = Math.abs(bearingDeg % 180);
  return {
    easting: axisAngleDeg === 0 ? 0 : distance * Math.sin(bearingRad),
    northing: axisAngleDeg === 90 ? 0 : distance * Math.cos(bearingRad),
  };
}

/** The inverse of `computeCourseOffset`: the plane bearing and distance between two positions. */
export function computeCourseBetween(
  from: GridPosition,
  to: GridPosition,
): Course {
  const departure = to.easting - from.easting;
  const latitude = to.northing - from.northing;
  return {
    bearingDeg: normalizeAzimuth(
      Math.atan2(departure, latitude) / RADIANS_PER_DEGREE,
    ),
    distance: Math.hypot(departure, latitude),
  };
}

export function translatePosition(
  position: GridPosition,
  offset: GridPosition,
): GridPosition {
  return {
    easting: position.easting + offset.easting,
    northing: position.northing + offset.northing,
  };
}

/** Shoelace formula. `corners` must be relative to corner 1, which keeps the products small. */
export function computeArea(corners: readonly GridPosition[]): number | null {
  if (corners.length < MIN_CORNER_COUNT) {
    return null;
  }
  let doubleArea = 0;
  let previous = ORIGIN;
  for (const corner of corners) {
    doubleArea +=
      previous.easting * corner.northing - corner.easting * previous.northing;
    previous = corner;
  }
  return Math.abs(doubleArea) / 2;
}

/** `boundaryCourses` excludes the tie line. */
export function computeClosure(boundaryCourses: readonly Course[]): Closure {
  const corners: GridPosition[] = [];
  let endPoint = ORIGIN;
  for (const course of boundaryCourses) {
    corners.push(endPoint);
    endPoint = translatePosition(endPoint, computeCourseOffset(course));
  }
  return {
    area: computeArea(corners),
    perimeter: boundaryCourses.reduce((sum, {distance}) => sum + distance, 0),
    misclosure: Math.hypot(endPoint.easting, endPoint.northing),
    corners,
    endPoint,
  };
}
