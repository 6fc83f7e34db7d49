import {View} from 'react-native';

import type {ImportProgress} from '@/database/pointWrites';
import {formatCount, formatPointCount} from '@/domain/search';

import {AppMark} from '../AppMark';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';

export function InstallProgress({completedCount, totalCount}: ImportProgress) {
  return (
    <View className="w-full max-w-[360px] flex-1 items-center justify-center gap-6 self-center px-8">
      <AppMark />
      <View className="gap-1 self-stretch">
        <Text variant="display" role="heading" className="text-center">
          Sukat
        </Text>
        <Text className="text-center text-secondary">
          Storing the control points on this device, for use without a signal.
        </Text>
      </View>
      <View className="gap-2 self-stretch">
        <ProgressBar
          label="Storing control points"
          fraction={completedCount / totalCount}
        />
        <Text variant="caption" className="text-center">
          {formatCount(completedCount)} of {formatPointCount(totalCount)}
        </Text>
      </View>
    </View>
  );
}
