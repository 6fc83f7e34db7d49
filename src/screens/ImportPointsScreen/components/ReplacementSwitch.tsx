import {SwitchRow} from '@/components/SwitchRow';
import {formatItemCount} from '@/domain/formatItemCount';
import {useImportedFiles} from '@/hooks/useImportedFiles';

interface ReplacementSwitchProps {
  fileName: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Renders nothing unless a file named `fileName` was imported before. */
export function ReplacementSwitch({
  fileName,
  value,
  onChange,
}: ReplacementSwitchProps) {
  const storedFile = useImportedFiles().data?.find(
    ({name}) => name === fileName,
  );
  if (!storedFile) {
    return null;
  }
  const effect = value
    ? 'Only the points in this file will remain.'
    : 'This file will add to that list.';
  return (
    <SwitchRow
      title="Replace the earlier import"
      subtitle={`You have ${formatItemCount(storedFile.pointCount, 'point')} from a file of this name. ${effect}`}
      value={value}
      onChange={onChange}
    />
  );
}
