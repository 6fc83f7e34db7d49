import {memo} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

export const EntryLetter = memo(function EntryLetter({
  letter,
}: {
  letter: string;
}) {
  return (
    <View className="h-12 w-[7%] items-center justify-center rounded-segment bg-muted">
      <Text variant="figure">{letter}</Text>
    </View>
  );
});
