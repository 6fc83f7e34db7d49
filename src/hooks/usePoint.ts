import {skipToken, useQuery} from '@tanstack/react-query';

import {getPointById} from '@/database/pointRepository';

import {useConnection} from './useConnection';

/** `data` is null when no point has `pointId`. The query stays idle while `pointId` is undefined. */
export function usePoint(pointId: string | undefined) {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'byId', pointId],
    queryFn:
      pointId === undefined
        ? skipToken
        : () => getPointById(connection, pointId),
  });
}
