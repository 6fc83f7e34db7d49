import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {formatCount, formatPointCount} from '@/domain/search';
import {mergeClasses} from '@/utils/mergeClasses';

interface PlaceRowProps {
  name: string;
  province?: string | null;
  pointCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PlaceRow({
  name,
  province,
  pointCount,
  isSelected,
  onPress,
}: PlaceRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, province, formatPointCount(pointCount)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 bg-surface px-5 py-2 active:bg-muted">
      <View className="flex-1">
        <Text
          variant="label"
          className={mergeClasses(isSelected && 'text-primary')}>
          {name}
        </Text>
        {province ? <Text variant="caption">{province}</Text> : null}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
      <Text className="text-secondary">{formatCount(pointCount)}</Text>
    </Pressable>
  );
}
