import type {ReactNode} from 'react';
import {View} from 'react-native';

export function KeyRow({children}: {children: ReactNode}) {
  return <View className="flex-1 flex-row">{children}</View>;
}
