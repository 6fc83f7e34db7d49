import {View} from 'react-native';

export function SkeletonRows({rowCount = 6}: {rowCount?: number}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="shrink overflow-hidden px-5">
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-4">
          <View className="h-10 w-10 rounded-segment bg-muted" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded-full bg-muted" />
            <View className="h-3 w-3/4 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </View>
  );
}
