import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';

import {useColors} from '@/hooks/useTheme';
import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {Text} from './Text';
import {TONE_STYLES} from './tones';

const VARIANT_STYLES = {
  filled: {
    backgroundClass: 'bg-primary',
    textClass: 'text-on-primary',
    color: 'on-primary',
  },
  tonal: TONE_STYLES.primary,
  danger: TONE_STYLES.danger,
  text: TONE_STYLES.primary,
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: LucideIcon;
  /** 44 points high, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Needed only where `label` is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useColors();
  const {backgroundClass, textClass, color} = isDisabled
    ? TONE_STYLES.neutral
    : VARIANT_STYLES[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-4 py-1 active:opacity-70',
        backgroundClass,
        isCompact && 'min-h-11',
        variant === 'text' && 'min-h-11 min-w-11 bg-transparent px-0',
        className,
      )}>
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant="label"
        className={mergeClasses(
          'shrink text-center',
          variant !== 'text' && 'text-figure',
          textClass,
        )}>
        {label}
      </Text>
    </Pressable>
  );
}
