import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';

/** The control moves under its label when the row is narrow. */
export function SettingRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text className="min-w-24">{label}</Text>
      <View className="w-60 grow">{children}</View>
    </View>
  );
}
