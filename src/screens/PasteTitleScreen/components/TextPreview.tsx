import FileText from 'lucide-react-native/icons/file-text';
import {useDeferredValue, useMemo} from 'react';

import {EmptyState} from '@/components/EmptyState';
import {parseTechnicalDescription} from '@/domain/lot';

import {ParsedLotPreview} from './ParsedLotPreview';

/** Plots the text while it is typed. */
export function TextPreview({text}: {text: string}) {
  const deferredText = useDeferredValue(text);
  const {lots} = useMemo(
    () => parseTechnicalDescription(deferredText),
    [deferredText],
  );
  const [parsedLot] = lots;

  if (!parsedLot) {
    return (
      <EmptyState
        icon={FileText}
        title="The plot appears here"
        message="Paste or type the technical description of a title."
      />
    );
  }
  return lots.length > 1 ? (
    <EmptyState
      icon={FileText}
      title={`The text describes ${lots.length} lots`}
      message="Tap Review to choose one."
    />
  ) : (
    <ParsedLotPreview parsedLot={parsedLot} />
  );
}
