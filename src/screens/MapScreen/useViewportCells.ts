import {skipToken, useQuery} from '@tanstack/react-query';

import {findPointCells} from '@/database/mapRepository';
import {
  type CellRange,
  REGION_CELL_RANGE,
  type Viewport,
  mergeCells,
  selectCellRange,
} from '@/domain/map';
import {type PointFilter, isFilterEmpty} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';

/** Each pan caches a result, so unused ones are released early. */
const CACHE_TIME_MS = 30_000;

/**
 * A filter has no stored cells, so a zoomed-out view aggregates most of its
 * matches. One cached query for the whole region serves all such views.
 */
function selectQueryRange(filter: PointFilter, range: CellRange): CellRange {
  return !isFilterEmpty(filter) && range.level <= REGION_CELL_RANGE.level
    ? REGION_CELL_RANGE
    : range;
}

/** `viewportCells` is undefined until the cells of `viewport` have loaded. */
export function useViewportCells(
  filter: PointFilter,
  viewport: Viewport | undefined,
) {
  const connection = useConnection();
  const range =
    viewport && selectCellRange(viewport.bounds, viewport.camera.zoom);
  const queryRange = range && selectQueryRange(filter, range);
  const {
    data: cells,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['points', 'cells', filter, queryRange],
    queryFn: queryRange
      ? () => findPointCells(connection, filter, queryRange)
      : skipToken,
    gcTime: CACHE_TIME_MS,
  });
  const viewportCells =
    viewport && range && cells
      ? {viewportId: viewport.id, cells: mergeCells(cells, range)}
      : undefined;

  return {viewportCells, isError, refetch};
}
