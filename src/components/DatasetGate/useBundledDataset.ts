import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import type {ImportProgress} from '@/database/pointWrites';
import {useConnection} from '@/hooks/useConnection';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services/ServicesContext';

import {installBundledDataset} from './installBundledDataset';

/** `progress` stays null when the installed dataset is current. */
export function useBundledDataset() {
  const connection = useConnection();
  const {fileStore} = useServices();
  const toast = useToast();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const {
    data: outcome,
    status,
    refetch,
  } = useQuery({
    queryKey: ['bundledDataset'],
    queryFn: () => installBundledDataset(connection, fileStore, setProgress),
    staleTime: 'static',
  });

  useEffect(() => {
    if (outcome === 'upgrade-failed') {
      toast.showError(
        'Control points not updated. Check this device’s free storage.',
      );
    }
  }, [outcome, toast]);

  return {status, progress, retryInstall: () => void refetch()};
}
