import {useQuery} from '@tanstack/react-query';

import {findConflictingPoints} from '@/database/pointRepository';

import {useConnection} from './useConnection';

export function useConflictingPoints(pointId: string) {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'conflicts', pointId],
    queryFn: () => findConflictingPoints(connection, pointId),
  });
}
