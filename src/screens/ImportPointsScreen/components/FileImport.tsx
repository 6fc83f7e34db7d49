import {useMemo, useState} from 'react';

import {
  type PointDefaults,
  type PointTable,
  listMissingFields,
} from '@/domain/dataset/csv';

import {usePointReview} from '../usePointReview';
import {DefaultsForm} from './DefaultsForm';
import {ImportReview} from './ImportReview';
import {ProgressPanel} from './ProgressPanel';

interface FileImportProps {
  fileName: string;
  table: PointTable;
  onChangeFile: () => void;
}

/** Asks for what the file does not state, checks its rows, then shows the review. */
export function FileImport({fileName, table, onChangeFile}: FileImportProps) {
  const missingFields = useMemo(() => listMissingFields(table), [table]);
  const hasMissingFields = missingFields.length > 0;
  const [defaults, setDefaults] = useState<PointDefaults>({});
  const [isEditingDefaults, setIsEditingDefaults] = useState(hasMissingFields);
  const {result, progress} = usePointReview(
    table,
    isEditingDefaults ? null : defaults,
  );
  const showPreviousStep = hasMissingFields
    ? () => setIsEditingDefaults(true)
    : onChangeFile;

  if (isEditingDefaults) {
    return (
      <DefaultsForm
        table={table}
        fields={missingFields}
        defaults={defaults}
        onChange={changes => setDefaults({...defaults, ...changes})}
        onSubmit={() => setIsEditingDefaults(false)}
        onChangeFile={onChangeFile}
      />
    );
  }
  if (!result) {
    return (
      <ProgressPanel
        title="Checking the rows"
        progress={progress}
        onCancel={showPreviousStep}
      />
    );
  }
  return (
    <ImportReview
      fileName={fileName}
      result={result}
      ignoredHeaders={table.ignoredHeaders}
      onPreviousStep={showPreviousStep}
    />
  );
}
