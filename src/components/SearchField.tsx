import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {SHADOWS} from '@/constants/tokens';
import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Draws the field as a card over a map. */
  isFloating?: boolean;
}

export function SearchField({
  isFloating = false,
  className,
  ...props
}: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={props.label}
      style={isFloating ? SHADOWS.floating : undefined}
      className={mergeClasses(
        'pr-0.5',
        isFloating && 'border border-border bg-surface',
        className,
      )}
      leading={
        <View className="px-1">
          <Icon icon={Search} color="secondary" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
