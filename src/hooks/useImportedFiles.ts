import {useMutation, useQuery} from '@tanstack/react-query';

import {
  listImportedFiles,
  removeImportedFile,
} from '@/database/importedFileRepository';

import {useConnection} from './useConnection';
import {useInvalidatePoints} from './useInvalidatePoints';

export function useImportedFiles() {
  const connection = useConnection();
  return useQuery({
    queryKey: ['points', 'importedFiles'],
    queryFn: () => listImportedFiles(connection),
  });
}

export function useRemoveImportedFile() {
  const connection = useConnection();
  return useMutation({
    mutationFn: (fileId: string) => removeImportedFile(connection, fileId),
    onSuccess: useInvalidatePoints(),
  });
}
