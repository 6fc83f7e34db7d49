import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  /** Badges or controls, shown at the right. */
  children?: ReactNode;
}

export function SectionHeader({title, children}: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Text variant="headline" role="heading" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
