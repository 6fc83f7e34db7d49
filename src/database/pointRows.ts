import type {ControlPoint} from '@/domain/dataset';
import type {SqlValue} from '@/services/SqlDatabase';

import type {SqlExecutor} from './connection';

interface SelectedRow extends Omit<ControlPoint, 'wgs84'> {
  wgs84Latitude: number;
  wgs84Longitude: number;
}

const SELECTED_COLUMNS = `
  points.id AS id,
  monument_id AS monumentId,
  survey_number AS surveyNumber,
  province, municipality, datum, zone, easting, northing, latitude, longitude,
  coalesce(link.barangay, points.barangay) AS barangay,
  coalesce(link.elevation, points.elevation) AS elevation,
  coalesce(link.order_class, points.order_class) AS "order",
  CASE
    WHEN link.remarks <> points.remarks
      THEN points.remarks || '; ' || link.remarks
    ELSE coalesce(link.remarks, points.remarks)
  END AS remarks,
  wgs84_latitude AS wgs84Latitude,
  wgs84_longitude AS wgs84Longitude,
  CASE
    WHEN is_in_dataset AND dataset_meta.is_sample THEN 'sample'
    WHEN link.file_id IS NOT NULL THEN 'imported'
    ELSE 'dataset'
  END AS origin,
  dataset_meta.version AS datasetVersion,
  imported_files.name AS importedFileName`;

/** `link` is the most recent import of the point, whose annotations override the dataset's. */
const SOURCE_JOINS = `
  LEFT JOIN dataset_meta
  LEFT JOIN imported_file_points AS link ON link.rowid = (
    SELECT max(rowid) FROM imported_file_points WHERE point_id = points.id
  )
  LEFT JOIN imported_files ON imported_files.id = link.file_id`;

function decodeRow({
  wgs84Latitude,
  wgs84Longitude,
  ...point
}: SelectedRow): ControlPoint {
  const isImported = point.origin === 'imported';
  return {
    ...point,
    datasetVersion: isImported ? null : point.datasetVersion,
    importedFileName: isImported ? point.importedFileName : null,
    wgs84: {latitude: wgs84Latitude, longitude: wgs84Longitude},
  };
}

/**
 * Returns the points that `subquery` selects as `point_rowid`, ordered by its
 * `match_rank` and then naturally. `subquery` must hold no user's text.
 */
export async function selectRankedPoints(
  executor: SqlExecutor,
  subquery: string,
  parameters: SqlValue[],
): Promise<ControlPoint[]> {
  // CROSS JOIN makes the subquery the outer loop.
  const rows = await executor.execute<SelectedRow>(
    `SELECT ${SELECTED_COLUMNS}
     FROM (${subquery}) CROSS JOIN points ON points.rowid = point_rowid
     ${SOURCE_JOINS}
     ORDER BY match_rank, sort_key, survey_number`,
    parameters,
  );
  return rows.map(decodeRow);
}

/** Returns points in natural order. `clauses` follows `FROM points` and must hold no user's text. */
export function selectPoints(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<ControlPoint[]> {
  return selectRankedPoints(
    executor,
    `SELECT rowid AS point_rowid, 0 AS match_rank FROM points ${clauses}`,
    parameters,
  );
}
