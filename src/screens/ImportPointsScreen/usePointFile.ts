import {useMutation} from '@tanstack/react-query';

import {
  CSV_TOO_LARGE,
  MAX_CSV_BYTE_COUNT,
  type PointTable,
  parsePointTable,
} from '@/domain/dataset/csv';
import type {ParseResult} from '@/domain/geodesy';
import {useServices} from '@/services/ServicesContext';

interface PickedFile {
  name: string;
  table: ParseResult<PointTable>;
}

/** Picks a file and splits it into rows. The result is null if the user cancels the picker. */
export function usePointFile() {
  const {filePicker} = useServices();
  return useMutation({
    mutationFn: async (): Promise<PickedFile | null> => {
      const result = await filePicker.pickTextFile(MAX_CSV_BYTE_COUNT);
      if (result.status === 'cancelled') {
        return null;
      }
      return {
        name: result.fileName,
        table:
          result.status === 'tooLarge'
            ? {error: CSV_TOO_LARGE}
            : parsePointTable(result.text),
      };
    },
    // The rows of a large file must not stay in the cache.
    gcTime: 0,
  });
}
