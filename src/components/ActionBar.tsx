import type {ReactNode} from 'react';
import {View} from 'react-native';

/** The row of main actions at the bottom of a screen. */
export function ActionBar({children}: {children: ReactNode}) {
  return (
    <View className="flex-row gap-2 border-t border-border bg-surface px-5 py-3">
      {children}
    </View>
  );
}
