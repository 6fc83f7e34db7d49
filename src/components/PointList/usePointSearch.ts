import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';

import type {Connection} from '@/database/connection';
import {findNearestPoints} from '@/database/nearestPoints';
import {
  countPoints,
  flagConflicts,
  searchPoints,
} from '@/database/pointRepository';
import type {PointFilter} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';
import type {LocationFix} from '@/services/LocationProvider';

const PAGE_SIZE = 50;
/** Each keystroke caches a result, so unused ones are released early. */
const CACHE_TIME_MS = 30_000;

interface PageCursor {
  offset: number;
  /** From the first page, so that the matches are counted once. */
  knownCount?: number;
}

const FIRST_CURSOR: PageCursor = {offset: 0};

async function loadPage(
  connection: Connection,
  filter: PointFilter,
  fix: LocationFix | null,
  {offset, knownCount}: PageCursor,
) {
  const range = {offset, limit: PAGE_SIZE};
  const {points, totalCount} = fix
    ? {
        points: await findNearestPoints(connection, filter, fix, range),
        totalCount: knownCount ?? (await countPoints(connection, filter)),
      }
    : await searchPoints(connection, filter, range, knownCount);
  return {items: await flagConflicts(connection, points), totalCount};
}

/** Pages through the matches of `filter`: nearest first if `fix` is given, otherwise best first. */
export function usePointSearch(filter: PointFilter, fix: LocationFix | null) {
  const connection = useConnection();
  return useInfiniteQuery({
    queryKey: ['points', 'search', filter, fix],
    queryFn: ({pageParam}) => loadPage(connection, filter, fix, pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: ({totalCount}, _pages, {offset}) =>
      offset + PAGE_SIZE < totalCount
        ? {offset: offset + PAGE_SIZE, knownCount: totalCount}
        : undefined,
    select: ({pages}) => ({
      items: pages.flatMap(page => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
  });
}
