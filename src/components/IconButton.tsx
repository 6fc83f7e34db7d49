import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable} from 'react-native';

import {SHADOWS} from '@/constants/tokens';
import {useColors} from '@/hooks/useTheme';
import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';

const VARIANT_STYLES = {
  plain: {containerClass: 'h-11 w-11 rounded-full', color: 'foreground'},
  tonal: {
    containerClass: 'h-[52px] w-[52px] rounded-control bg-primary-tint',
    color: 'primary',
  },
  floating: {
    containerClass: 'h-12 w-12 rounded-full border border-border bg-surface',
    color: 'primary',
  },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  isLoading = false,
  className,
}: IconButtonProps) {
  const colors = useColors();
  const {containerClass, color} = VARIANT_STYLES[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={2}
      onPress={() => onPress()}
      style={variant === 'floating' ? SHADOWS.floating : undefined}
      className={mergeClasses(
        'items-center justify-center active:bg-border',
        containerClass,
        isDisabled && 'opacity-30',
        className,
      )}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Pressable>
  );
}
