import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';

import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {RowGroup} from '@/components/RowGroup';
import {
  useImportedFiles,
  useRemoveImportedFile,
} from '@/hooks/useImportedFiles';
import {useToast} from '@/hooks/useToast';

import {ImportedFileRow} from './ImportedFileRow';

/** The user's imported files, and the row that imports another. */
export function ImportedFileList() {
  const navigation = useNavigation();
  const toast = useToast();
  const {data: files = [], isError, refetch} = useImportedFiles();
  const removal = useRemoveImportedFile();

  function removeFile(fileId: string) {
    removal.mutate(fileId, {
      onSuccess: () => toast.showSuccess('Points removed'),
      onError: () =>
        toast.showError(
          'The points were not removed. Check the free storage, then try again.',
        ),
    });
  }

  return (
    <>
      {isError && (
        <Notice
          tone="danger"
          title="Your files could not be listed"
          message="Nothing was deleted. Tap to try again."
          onPress={() => void refetch()}
        />
      )}
      <RowGroup>
        {files.map(file => (
          <ImportedFileRow
            key={file.id}
            file={file}
            isRemoving={removal.isPending && removal.variables === file.id}
            onRemove={() => removeFile(file.id)}
          />
        ))}
        <ListRow
          title="Import a CSV file"
          subtitle="Add your own control points"
          icon={FilePlus}
          onPress={() => navigation.navigate('ImportPoints')}
        />
      </RowGroup>
    </>
  );
}
