import type {ControlPoint} from '@/domain/dataset';
import {
  type Bounds,
  type CellRange,
  type PointCell,
  getCellRangeBounds,
  padBounds,
} from '@/domain/map';
import {type PointFilter, isFilterEmpty} from '@/domain/search';

import type {SqlExecutor} from './connection';
import {MAX_STORED_CELL_LEVEL, buildCellAggregation} from './pointCells';
import {
  type SqlCondition,
  buildFilterCondition,
  joinConditions,
} from './pointConditions';
import {selectPoints} from './pointRows';

interface CellRow extends Bounds {
  pointCount: number;
  id: string | null;
  monumentId: string;
  description: string;
}

/** The north and east limits are exclusive, so that adjacent areas share no point. */
function buildAreaCondition(filter: PointFilter, bounds: Bounds): SqlCondition {
  return joinConditions([
    {
      sql: `wgs84_latitude >= CAST(? AS REAL) AND wgs84_latitude < CAST(? AS REAL)
        AND wgs84_longitude >= CAST(? AS REAL) AND wgs84_longitude < CAST(? AS REAL)`,
      parameters: [bounds.south, bounds.north, bounds.west, bounds.east],
    },
    buildFilterCondition(filter),
  ]);
}

function buildCellSource(filter: PointFilter, range: CellRange): SqlCondition {
  if (isFilterEmpty(filter) && range.level <= MAX_STORED_CELL_LEVEL) {
    return {
      sql: `SELECT * FROM point_cells WHERE level = ?
        AND cell_row BETWEEN ? AND ? AND cell_column BETWEEN ? AND ?`,
      parameters: [
        range.level,
        range.minRow,
        range.maxRow,
        range.minColumn,
        range.maxColumn,
      ],
    };
  }
  const {sql, parameters} = buildAreaCondition(
    filter,
    getCellRangeBounds(range),
  );
  return {sql: buildCellAggregation(range.level, sql), parameters};
}

/** Returns the cells of `range` that hold a point matching `filter`. */
export async function findPointCells(
  executor: SqlExecutor,
  filter: PointFilter,
  range: CellRange,
): Promise<PointCell[]> {
  const source = buildCellSource(filter, range);
  const rows = await executor.execute<CellRow>(
    `SELECT point_count AS pointCount, south, west, north, east,
       id, monument_id AS monumentId,
       coalesce(survey_number || ', ', '') || municipality AS description
     FROM (${source.sql})
     LEFT JOIN points ON point_count = 1 AND points.rowid = point_rowid`,
    source.parameters,
  );
  return rows.map(
    ({pointCount, south, west, north, east, id, monumentId, description}) => ({
      pointCount,
      south,
      west,
      north,
      east,
      point: id === null ? null : {id, monumentId, description},
    }),
  );
}

/** Returns null when no point matches `filter`. */
export async function findFilterBounds(
  executor: SqlExecutor,
  filter: PointFilter,
): Promise<Bounds | null> {
  const {sql, parameters} = buildFilterCondition(filter);
  const [row] = await executor.execute<Bounds | {south: null}>(
    `SELECT MIN(wgs84_latitude) AS south, MIN(wgs84_longitude) AS west,
       MAX(wgs84_latitude) AS north, MAX(wgs84_longitude) AS east
     FROM points WHERE ${sql}`,
    parameters,
  );
  return row && row.south !== null ? row : null;
}

/** About 0.1 mm. A limit bound as text may not convert back to the same double. */
const BOUNDS_TOLERANCE_DEG = 1e-9;

/** Returns the first `limit` points in `bounds`, edges included, in natural order. */
export function findPointsInBounds(
  executor: SqlExecutor,
  filter: PointFilter,
  bounds: Bounds,
  limit: number,
): Promise<ControlPoint[]> {
  const {sql, parameters} = buildAreaCondition(
    filter,
    padBounds(bounds, BOUNDS_TOLERANCE_DEG),
  );
  // The unary plus keeps the planner on the position index.
  return selectPoints(
    executor,
    `WHERE ${sql} ORDER BY +sort_key, survey_number LIMIT ${limit}`,
    parameters,
  );
}
