import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import type {ImportedFile} from '@/database/importedFileRepository';
import {formatPointCount} from '@/domain/search';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {formatDate} from '@/utils/formatDate';

interface ImportedFileRowProps {
  file: ImportedFile;
  isRemoving: boolean;
  onRemove: () => void;
}

export function ImportedFileRow({
  file,
  isRemoving,
  onRemove,
}: ImportedFileRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const pointCountText = formatPointCount(file.pointCount);

  return (
    <>
      <ListRow
        title={file.name}
        subtitle={`${pointCountText} · ${formatDate(file.importedAt)}`}
        icon={FileSpreadsheet}
        tone="success"
        trailing={
          <IconButton
            icon={Trash}
            label={`Remove ${file.name}`}
            isLoading={isRemoving}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Remove ${pointCountText}?`}
        message={`The points from “${file.name}” will leave Search and the map. Lots tied to them keep their coordinates, and the file itself is not deleted.`}
        confirmLabel="Remove"
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
