import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';

import type {UpdateProgress} from '../update/updateDataset';
import {describeProgress} from '../update/updateText';

interface UpdateProgressCardProps {
  progress: UpdateProgress;
  onCancel: () => void;
}

export function UpdateProgressCard({
  progress,
  onCancel,
}: UpdateProgressCardProps) {
  const {title, detail, fraction} = describeProgress(progress);
  return (
    <Card className="pb-3 pt-1">
      <View className="flex-row items-center gap-3">
        <Text
          variant="label"
          accessibilityLiveRegion="polite"
          className="flex-1 py-2">
          {title}
        </Text>
        <Button variant="text" label="Cancel" onPress={onCancel} />
      </View>
      <ProgressBar label={title} fraction={fraction} />
      <Text variant="caption" className="pt-2">
        {detail}
      </Text>
    </Card>
  );
}
