import type {LucideIcon} from 'lucide-react-native';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {mergeClasses} from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  digit: {face: 'bg-muted', text: 'font-sans-bold text-title'},
  plain: {face: 'bg-muted', text: 'text-control'},
  tonal: {face: 'bg-primary-tint', text: 'text-primary'},
  filled: {face: 'bg-primary', text: 'text-on-primary'},
};

interface KeyButtonProps {
  /** Read by screen readers, and shown unless `text` or `icon` is given. */
  label: string;
  text?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_CLASSES;
  isSelected?: boolean;
  textClassName?: string;
  onPress: () => void;
}

/** The gap between keys is padding, so every point of the keypad belongs to a key. */
export function KeyButton({
  label,
  text = label,
  icon,
  variant = 'plain',
  isSelected,
  textClassName,
  onPress,
}: KeyButtonProps) {
  const classes = VARIANT_CLASSES[isSelected ? 'filled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="flex-1 p-[3px] active:opacity-60">
      <View
        className={mergeClasses(
          'flex-1 items-center justify-center rounded-control',
          classes.face,
        )}>
        {icon ? (
          <Icon icon={icon} />
        ) : (
          <Text
            variant="label"
            className={mergeClasses(
              'text-center',
              classes.text,
              textClassName,
            )}>
            {text}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
