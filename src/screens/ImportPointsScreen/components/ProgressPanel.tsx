import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ProgressBar} from '@/components/ProgressBar';
import type {ImportProgress} from '@/database/pointWrites';
import {formatCount} from '@/domain/search';

interface ProgressPanelProps {
  title: string;
  progress: ImportProgress;
  onCancel: () => void;
}

export function ProgressPanel({title, progress, onCancel}: ProgressPanelProps) {
  const {completedCount, totalCount} = progress;
  return (
    <EmptyState
      icon={FileSpreadsheet}
      title={title}
      message={`${formatCount(completedCount)} of ${formatCount(totalCount)}`}>
      <View className="w-full max-w-[340px]">
        <ProgressBar label={title} fraction={completedCount / totalCount} />
      </View>
      <Button
        label="Cancel"
        variant="tonal"
        onPress={onCancel}
        className="mt-2 px-8"
      />
    </EmptyState>
  );
}
