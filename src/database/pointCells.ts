import type {SqlExecutor} from './connection';

/** Cells of 1/128°, about 870 m. Finer cells are aggregated from `points` on request. */
export const MAX_STORED_CELL_LEVEL = 7;

/**
 * A SELECT with the columns of `point_cells`, over the points that satisfy
 * `conditionSql`. CAST truncates, which is `floor` north of the equator and
 * east of Greenwich.
 */
export function buildCellAggregation(
  level: number,
  conditionSql: string,
): string {
  const cellsPerDegree = 2 ** level;
  return `
    SELECT ${level} AS level,
      CAST(wgs84_latitude * ${cellsPerDegree} AS INTEGER) AS cell_row,
      CAST(wgs84_longitude * ${cellsPerDegree} AS INTEGER) AS cell_column,
      COUNT(*) AS point_count,
      MIN(wgs84_latitude) AS south, MIN(wgs84_longitude) AS west,
      MAX(wgs84_latitude) AS north, MAX(wgs84_longitude) AS east,
      MIN(rowid) AS point_rowid
    FROM points WHERE ${conditionSql} GROUP BY 2, 3`;
}

/** Recomputes the pyramid of counts that the unfiltered map reads when zoomed out. */
export async function rebuildPointCells(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.execute('DELETE FROM point_cells');
  await transaction.execute(
    `INSERT INTO point_cells ${buildCellAggregation(MAX_STORED_CELL_LEVEL, '1')}`,
  );
  for (let level = MAX_STORED_CELL_LEVEL - 1; level >= 0; level--) {
    await transaction.execute(`
      INSERT INTO point_cells
      SELECT ${level}, cell_row / 2, cell_column / 2, SUM(point_count),
        MIN(south), MIN(west), MAX(north), MAX(east), MIN(point_rowid)
      FROM point_cells WHERE level = ${level + 1} GROUP BY 2, 3`);
  }
}
