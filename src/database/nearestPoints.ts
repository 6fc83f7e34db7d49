import type {ControlPoint} from '@/domain/dataset';
import type {GeographicPosition} from '@/domain/geodesy';
import {
  type PointFilter,
  computeMaximumLatitudeSpan,
  convertWgs84ToGeocentric,
} from '@/domain/search';

import type {SqlExecutor} from './connection';
import {
  type SqlCondition,
  buildFilterCondition,
  joinConditions,
} from './pointConditions';
import type {PageRange} from './pointRepository';
import {selectRankedPoints} from './pointRows';

/** Metres. On land, one of these circles usually holds a full page. */
const INITIAL_RADII = [3_000, 15_000];
/** Cells of 1/16°, about 7 km. The country's land fills about 8,000 of them. */
const SAMPLE_CELL_LEVEL = 4;

/** An expression for the squared chord, in m², from `origin` to a row of `points`. */
function buildSquaredChordSql(origin: GeographicPosition): string {
  const {x, y, z} = convertWgs84ToGeocentric(origin);
  return [`geocentric_x - ${x}`, `geocentric_y - ${y}`, `geocentric_z - ${z}`]
    .map(difference => `(${difference}) * (${difference})`)
    .join(' + ');
}

function buildCircleCondition(
  origin: GeographicPosition,
  radius: number,
): SqlCondition {
  const {x} = convertWgs84ToGeocentric(origin);
  const span = computeMaximumLatitudeSpan(radius);
  // The latitude selects a range of the index. The x axis runs mostly east to
  // west in the Philippines, so it rejects most of that range cheaply.
  // Without CAST, a limit bound as text is parsed again for each row.
  return {
    sql: `wgs84_latitude BETWEEN ? AND ?
      AND geocentric_x BETWEEN CAST(? AS REAL) AND CAST(? AS REAL)
      AND ${buildSquaredChordSql(origin)} <= ${radius ** 2}`,
    parameters: [
      origin.latitude - span,
      origin.latitude + span,
      x - radius,
      x + radius,
    ],
  };
}

/**
 * Returns a radius, in metres, that holds at least `count` matches, from a
 * sample of one point per cell. Returns null if the sample has fewer.
 */
async function findEnclosingRadius(
  executor: SqlExecutor,
  {sql, parameters}: SqlCondition,
  origin: GeographicPosition,
  count: number,
): Promise<number | null> {
  const [row] = await executor.execute<{squaredChord: number}>(
    `SELECT ${buildSquaredChordSql(origin)} AS squaredChord
     FROM point_cells CROSS JOIN points ON points.rowid = point_rowid
     WHERE level = ${SAMPLE_CELL_LEVEL} AND ${sql}
     ORDER BY squaredChord LIMIT 1 OFFSET ${count - 1}`,
    parameters,
  );
  // The extra metre keeps the last point inside despite rounding.
  return row ? Math.sqrt(row.squaredChord) + 1 : null;
}

/** Returns one page of the matches of `filter`, by distance from the WGS84 `origin`. */
export async function findNearestPoints(
  executor: SqlExecutor,
  filter: PointFilter,
  origin: GeographicPosition,
  {offset, limit}: PageRange,
): Promise<ControlPoint[]> {
  const filterCondition = buildFilterCondition(filter);

  function selectPage({sql, parameters}: SqlCondition) {
    return selectRankedPoints(
      executor,
      `SELECT rowid AS point_rowid, ${buildSquaredChordSql(origin)} AS match_rank
       FROM points WHERE ${sql}
       ORDER BY match_rank, point_rowid LIMIT ${limit} OFFSET ${offset}`,
      parameters,
    );
  }

  function selectPageWithin(radius: number) {
    return selectPage(
      joinConditions([buildCircleCondition(origin, radius), filterCondition]),
    );
  }

  for (const radius of INITIAL_RADII) {
    const points = await selectPageWithin(radius);
    if (points.length === limit) {
      return points;
    }
  }
  const radius = await findEnclosingRadius(
    executor,
    filterCondition,
    origin,
    offset + limit,
  );
  if (radius !== null) {
    return selectPageWithin(radius);
  }
  // Few points match. The subquery finds them in an index, not in the wider table.
  return selectPage({
    ...filterCondition,
    sql: `rowid IN (SELECT rowid FROM points WHERE ${filterCondition.sql})`,
  });
}
