import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {countPoints} from '@/database/pointRepository';
import type {PointFilter} from '@/domain/search';

import {useConnection} from './useConnection';

export function usePointCount(filter: PointFilter) {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'count', filter],
    queryFn: () => countPoints(connection, filter),
    placeholderData: keepPreviousData,
  });
}
