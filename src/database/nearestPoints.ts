import type {ControlPoint} from '@/domain/dataset';
import {
  type GeographicPosition,
  computeDistanceAndAzimuth,
} from '@/domain/geodesy';
import {
  type PointFilter,
  computeMaximumLatitudeSpan,
  computeMinimumDistance,
  convertWgs84ToGeocentric,
} from '@/domain/search';

import type {SqlExecutor} from './connection';
import {buildFilterCondition, joinConditions} from './pointConditions';
import type {PageRange} from './pointRepository';
import {selectPoints} from './pointRows';

export interface NearestPoint {
  point: ControlPoint;
  /** Metres on the WGS84 ellipsoid. */
  distance: number;
  /** Clockwise from true north, towards the point. */
  azimuthDeg: number;
}

interface Candidate extends GeographicPosition {
  id: string;
  squaredChord: number;
}

/** Metres. Beyond the last radius, the query scans all matches of the filter. */
const SEARCH_RADII = [2_000, 10_000, 50_000, 150_000, 400_000];

const SQUARED_CHORD_SQL = ['geocentric_x', 'geocentric_y', 'geocentric_z']
  .map(column => `(${column} - CAST(? AS REAL))`)
  .map(difference => `${difference} * ${difference}`)
  .join(' + ');

/** Returns the `limit` matches with the shortest chords, from a box that contains the circle of `radius` metres. */
function selectCandidates(
  executor: SqlExecutor,
  filter: PointFilter,
  origin: GeographicPosition,
  radius: number,
  limit: number,
): Promise<Candidate[]> {
  const {x, y, z} = convertWgs84ToGeocentric(origin);
  const conditions = [buildFilterCondition(filter)];
  if (radius < Infinity) {
    const span = computeMaximumLatitudeSpan(radius);
    conditions.unshift({
      sql: 'wgs84_latitude BETWEEN ? AND ?',
      parameters: [origin.latitude - span, origin.latitude + span],
    });
    // The x axis runs mostly east to west in the Philippines, so it rejects most of the band.
    conditions.push({
      sql: 'geocentric_x BETWEEN ? AND ?',
      parameters: [x - radius, x + radius],
    });
  }
  const {sql, parameters} = joinConditions(conditions);
  return executor.execute<Candidate>(
    `SELECT id, wgs84_latitude AS latitude, wgs84_longitude AS longitude, squaredChord
     FROM (
       SELECT rowid AS point_rowid, ${SQUARED_CHORD_SQL} AS squaredChord
       FROM points WHERE ${sql} ORDER BY squaredChord LIMIT ${limit}
     ) CROSS JOIN points ON points.rowid = point_rowid
     ORDER BY squaredChord`,
    [x, x, y, y, z, z, ...parameters],
  );
}

/** Widens the search until no unread point can be among the nearest `count`. */
async function rankByDistance(
  executor: SqlExecutor,
  filter: PointFilter,
  origin: GeographicPosition,
  count: number,
) {
  let radiusIndex = 0;
  let limit = 2 * count + 1;
  for (;;) {
    const radius = SEARCH_RADII[radiusIndex] ?? Infinity;
    const candidates = await selectCandidates(
      executor,
      filter,
      origin,
      radius,
      limit,
    );
    const lastCandidate = candidates[limit - 1];
    const minimumUnreadDistance = lastCandidate
      ? Math.min(
          radius,
          computeMinimumDistance(Math.sqrt(lastCandidate.squaredChord)),
        )
      : radius;
    const confirmed = candidates
      .map(({id, ...position}) => ({
        id,
        ...computeDistanceAndAzimuth(origin, position),
      }))
      .filter(({distance}) => distance < minimumUnreadDistance);

    if (confirmed.length >= count || minimumUnreadDistance === Infinity) {
      return confirmed.sort(
        (left, right) =>
          left.distance - right.distance || (left.id < right.id ? -1 : 1),
      );
    }
    if (minimumUnreadDistance < radius) {
      limit *= 8;
    } else {
      radiusIndex++;
    }
  }
}

/** Returns one page of the matches of `filter`, by geodesic distance from the WGS84 `origin`. */
export async function findNearestPoints(
  executor: SqlExecutor,
  filter: PointFilter,
  origin: GeographicPosition,
  {offset, limit}: PageRange,
): Promise<NearestPoint[]> {
  const ranking = await rankByDistance(
    executor,
    filter,
    origin,
    offset + limit,
  );
  const page = ranking.slice(offset, offset + limit);
  const points = await selectPoints(
    executor,
    `WHERE id IN (${page.map(() => '?').join(',')})`,
    page.map(({id}) => id),
  );
  const pointsById = new Map(points.map(point => [point.id, point]));
  return page.flatMap(({id, distance, azimuthDeg}) => {
    const point = pointsById.get(id);
    return point ? {point, distance, azimuthDeg} : [];
  });
}
