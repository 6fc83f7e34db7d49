import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {Pressable, View} from 'react-native';

import {SHADOWS} from '@/constants/tokens';
import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from '../Icon';
import {Text} from '../Text';

interface FilterChipProps {
  label: string;
  /** Shown in place of `label`. Null or empty while the criterion is not set. */
  value: string | null;
  isFloating: boolean;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({
  label,
  value,
  isFloating,
  onPress,
  onClear,
}: FilterChipProps) {
  // The pill is drawn behind two taller buttons, because hitSlop ends at the parent's bounds.
  return (
    <View className="h-12 flex-row">
      <View
        style={isFloating ? SHADOWS.raised : undefined}
        className={mergeClasses(
          'absolute bottom-[5px] left-0 right-0 top-[5px] rounded-full border',
          value ? 'border-primary bg-primary-tint' : 'border-border bg-surface',
        )}
      />
      <Pressable
        role="button"
        aria-label={value ? `${label}: ${value}` : label}
        onPress={() => onPress()}
        className={mergeClasses(
          'flex-row items-center gap-1 pl-3 active:opacity-60',
          !value && 'pr-2.5',
        )}>
        <Text
          variant="label"
          numberOfLines={1}
          className={mergeClasses(
            'max-w-[180px] text-control',
            value && 'text-primary',
          )}>
          {value || label}
        </Text>
        {!value && <Icon icon={ChevronDown} size={16} />}
      </Pressable>
      {value ? (
        <Pressable
          role="button"
          aria-label={`Clear ${label.toLowerCase()} filter`}
          hitSlop={{left: 16}}
          onPress={() => onClear()}
          className="w-8 justify-center pl-1 active:opacity-60">
          <Icon icon={X} color="primary" size={16} />
        </Pressable>
      ) : null}
    </View>
  );
}
