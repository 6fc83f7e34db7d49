import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import {
  type PointFile,
  importPointFile,
} from '@/database/importedFileRepository';
import type {ImportProgress} from '@/database/pointWrites';
import {formatPointCount} from '@/domain/search';
import {useConnection} from '@/hooks/useConnection';
import {useInvalidatePoints} from '@/hooks/useInvalidatePoints';
import {useToast} from '@/hooks/useToast';

/** Stores reviewed points, then leaves the screen. Leaving earlier cancels the import. */
export function usePointImport() {
  const navigation = useNavigation();
  const connection = useConnection();
  const invalidatePoints = useInvalidatePoints();
  const toast = useToast();
  const controller = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const {mutate, isPending, isError} = useMutation({
    mutationFn: async (file: PointFile) => {
      controller.current = new AbortController();
      const {signal} = controller.current;
      setProgress({completedCount: 0, totalCount: file.points.length});
      try {
        await importPointFile(connection, file, {
          onProgress: setProgress,
          signal,
        });
      } catch (error) {
        if (!signal.aborted) {
          throw error;
        }
        toast.showSuccess('Import cancelled. Nothing was stored.');
        return 'cancelled';
      }
      void invalidatePoints();
      toast.showSuccess(`${formatPointCount(file.points.length)} imported`);
      return 'stored';
    },
    gcTime: 0,
  });

  return {
    /** Null unless an import is running. */
    progress: isPending ? progress : null,
    isError,
    startImport: (file: PointFile) =>
      mutate(file, {
        onSuccess: outcome => {
          if (outcome === 'stored') {
            navigation.goBack();
          }
        },
      }),
    cancelImport: () => controller.current?.abort(),
  };
}
