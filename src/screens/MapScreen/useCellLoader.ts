import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {createCellLoader} from '@/database/cellLoader';
import {type Viewport, selectCellRange} from '@/domain/map';
import type {PointFilter} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';

/** `loadCells` changes with `filter` and with the stored points. It resolves to null after an error. */
export function useCellLoader(filter: PointFilter) {
  const connection = useConnection();
  const [isError, setIsError] = useState(false);
  // A query, so that invalidating the points discards the cells that the loader caches.
  const {data: loadRange, refetch} = useQuery({
    queryKey: ['points', 'cellLoader', filter],
    queryFn: () => createCellLoader(connection, filter),
    gcTime: 0,
  });

  const loadCells = useMemo(
    () =>
      loadRange &&
      (async ({bounds, camera}: Viewport) => {
        const range = selectCellRange(bounds, camera.zoom);
        const cells = await loadRange(range).catch(() => null);
        setIsError(cells === null);
        return cells;
      }),
    [loadRange],
  );

  return {loadCells, isError, retryLoad: () => void refetch()};
}
