import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useAtom} from 'jotai';
import {useState} from 'react';

import {lastUpdateCheckAtom} from '@/atoms/settingsAtoms';
import {useConnection} from '@/hooks/useConnection';
import {useInvalidatePoints} from '@/hooks/useInvalidatePoints';
import {useToast} from '@/hooks/useToast';
import type {DatasetSource} from '@/services/DatasetSource';

import type {UpdateError} from './UpdateError';
import {
  type UpdateProgress,
  type UpdateResult,
  updateDataset,
} from './updateDataset';

const MUTATION_KEY = ['datasetUpdate'];

/** `progress` is null unless an update is running. */
export function useDatasetUpdate(source: DatasetSource) {
  const connection = useConnection();
  const invalidatePoints = useInvalidatePoints();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [lastCheckedAt, setLastCheckedAt] = useAtom(lastUpdateCheckAtom);
  const [progress, setProgress] = useState<UpdateProgress | null>(null);

  const update = useMutation<UpdateResult, UpdateError, AbortController>({
    mutationKey: MUTATION_KEY,
    mutationFn: ({signal}) =>
      updateDataset({
        connection,
        source,
        signal,
        onProgress: setProgress,
        onChecked: () => setLastCheckedAt(new Date().toISOString()),
      }),
    onSuccess: async result => {
      if (result.status === 'updated') {
        await invalidatePoints();
        toast.showSuccess(`Database updated to version ${result.version}`);
      }
    },
    onError: () =>
      toast.showError(
        'The update failed. Your control points and lots are unchanged.',
      ),
    onSettled: () => setProgress(null),
  });

  return {
    progress,
    lastCheckedAt,
    status: update.data?.status,
    failure: update.error?.failure,
    startUpdate: () => {
      // A double tap arrives before the render that removes the button.
      if (!queryClient.isMutating({mutationKey: MUTATION_KEY})) {
        update.mutate(new AbortController());
      }
    },
    cancelUpdate: () => update.variables?.abort(),
  };
}
