import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {mergeClasses} from '@/utils/mergeClasses';

interface PlaceFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

export function PlaceField({
  label,
  value,
  placeholder,
  onPress,
}: PlaceFieldProps) {
  return (
    <View className="grow basis-56 gap-1.5">
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        className="min-h-[52px] flex-row items-center gap-2 rounded-control bg-muted px-3 py-2 active:bg-border">
        <Text
          className={mergeClasses(
            'flex-1 text-figure',
            value === null && 'text-secondary',
          )}>
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronRight} color="secondary" />
      </Pressable>
    </View>
  );
}
