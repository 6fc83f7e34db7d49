import {View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

export function Separator({className}: {className?: string}) {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}
