import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';

import {FileChoice} from './components/FileChoice';
import {FileImport} from './components/FileImport';
import {usePointFile} from './usePointFile';

const UNREADABLE_FILE =
  'The file could not be opened. If it is in cloud storage, save a copy on this device first.';

export function ImportPointsScreen() {
  const {data: file, isPending, isError, mutate, reset} = usePointFile();
  const tableError = file && 'error' in file.table ? file.table.error : null;

  return (
    <ScreenLayout>
      <ScreenHeader title="Import my points" subtitle={file?.name} />
      {file && 'value' in file.table ? (
        <FileImport
          fileName={file.name}
          table={file.table.value}
          onChangeFile={reset}
        />
      ) : (
        <FileChoice
          error={isError ? UNREADABLE_FILE : tableError}
          isLoading={isPending}
          onChooseFile={mutate}
        />
      )}
    </ScreenLayout>
  );
}
