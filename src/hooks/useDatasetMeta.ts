import {useQuery} from '@tanstack/react-query';

import {getDatasetMeta} from '@/database/datasetRepository';

import {useConnection} from './useConnection';

export function useDatasetMeta() {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'datasetMeta'],
    queryFn: () => getDatasetMeta(connection),
  });
}
