import type {ControlPoint} from '@/domain/dataset';
import {
  type PlaceLists,
  type PlaceSpelling,
  type PointFilter,
  createPlaceLists,
} from '@/domain/search';

import type {SqlExecutor} from './connection';
import {
  buildFilterCondition,
  createPlaceholders,
  deduplicateParameters,
} from './pointConditions';
import {buildRankConditions} from './pointRanks';
import {selectPoints, selectRankedPoints} from './pointRows';

export interface PageRange {
  offset: number;
  limit: number;
}

export async function getPointById(
  executor: SqlExecutor,
  id: string,
): Promise<ControlPoint | null> {
  const [point] = await selectPoints(executor, 'WHERE id = ?', [id]);
  return point ?? null;
}

/**
 * Two records conflict when they share a monument ID, survey number and
 * municipality, in any spelling, but not their coordinates or datum.
 */
const CONFLICT_CONDITION = `
  other.sort_key = subject.sort_key AND (
    other.easting <> subject.easting OR other.northing <> subject.northing
    OR other.zone <> subject.zone OR other.datum <> subject.datum
  )`;

export function findConflictingPoints(
  executor: SqlExecutor,
  pointId: string,
): Promise<ControlPoint[]> {
  return selectPoints(
    executor,
    `WHERE rowid IN (
       SELECT other.rowid FROM points AS subject, points AS other
       WHERE subject.id = ? AND ${CONFLICT_CONDITION}
     )`,
    [pointId],
  );
}

/** Returns the members of `pointIds` that conflict with another record. */
export async function findIdsWithConflicts(
  executor: SqlExecutor,
  pointIds: string[],
): Promise<Set<string>> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM points AS subject
     WHERE id IN (${createPlaceholders(pointIds)})
       AND EXISTS (SELECT 1 FROM points AS other WHERE ${CONFLICT_CONDITION})`,
    pointIds,
  );
  return new Set(rows.map(({id}) => id));
}

/** Returns the rows of a point list. */
export async function flagConflicts(
  executor: SqlExecutor,
  points: readonly ControlPoint[],
): Promise<{point: ControlPoint; hasConflict: boolean}[]> {
  const conflictIds = await findIdsWithConflicts(
    executor,
    points.map(({id}) => id),
  );
  return points.map(point => ({point, hasConflict: conflictIds.has(point.id)}));
}

export async function countPoints(
  executor: SqlExecutor,
  filter: PointFilter,
): Promise<number> {
  const {sql, parameters} = buildFilterCondition(filter);
  const [row] = await executor.execute<{pointCount: number}>(
    `SELECT count(*) AS pointCount FROM points WHERE ${sql}`,
    parameters,
  );
  return row?.pointCount ?? 0;
}

/**
 * Returns one page of the matches of `filter`: by rank, and in natural order
 * within a rank. Pass the `totalCount` of an earlier page to skip the count.
 */
export async function searchPoints(
  executor: SqlExecutor,
  filter: PointFilter,
  {offset, limit}: PageRange,
  totalCount?: number,
): Promise<{points: ControlPoint[]; totalCount: number}> {
  // Each rank reads the index in order, and the union stops at a full page.
  // ORDER BY over a rank expression would evaluate and sort every match.
  const ranks = buildRankConditions(filter);
  const union = ranks
    .map(
      ({sql}, rank) => `
        SELECT * FROM (
          SELECT rowid AS point_rowid, ${rank} AS match_rank FROM points
          WHERE ${sql} ORDER BY sort_key LIMIT ${offset + limit}
        )`,
    )
    .join(' UNION ALL ');
  const page = deduplicateParameters({
    sql: `${union} LIMIT ${limit} OFFSET ${offset}`,
    parameters: ranks.flatMap(({parameters}) => parameters),
  });
  const points = await selectRankedPoints(executor, page.sql, page.parameters);

  const isOnlyPage = offset === 0 && points.length < limit;
  return {
    points,
    totalCount: isOnlyPage
      ? points.length
      : (totalCount ?? (await countPoints(executor, filter))),
  };
}

export async function listPlaces(executor: SqlExecutor): Promise<PlaceLists> {
  return createPlaceLists(
    await executor.execute<PlaceSpelling>(
      `SELECT province_key AS provinceKey, municipality_key AS municipalityKey,
         province, municipality, point_count AS pointCount
       FROM place_spellings`,
    ),
  );
}
