import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

interface TabHeaderProps {
  title: string;
  /** Actions, shown at the right. */
  children?: ReactNode;
}

export function TabHeader({title, children}: TabHeaderProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 pb-2 pt-3">
      <Text variant="display" role="heading" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
