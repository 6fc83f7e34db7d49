import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsTablet} from '@/hooks/useIsTablet';

interface SplitViewProps {
  /** The list, the inputs or the courses. It stays mounted when the device rotates. */
  primary: ReactNode;
  /** The detail, the results or the plot. Shown only on a tablet. */
  secondary: ReactNode;
}

export function SplitView({primary, secondary}: SplitViewProps) {
  const isTablet = useIsTablet();

  return (
    <View className="flex-1 flex-row">
      <View className={isTablet ? 'w-1/2 max-w-[420px]' : 'flex-1'}>
        {primary}
      </View>
      {isTablet && (
        <View className="flex-1 border-l border-border">{secondary}</View>
      )}
    </View>
  );
}
