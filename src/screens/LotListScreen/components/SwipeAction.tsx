import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {mergeClasses} from '@/utils/mergeClasses';

interface SwipeActionProps {
  label: string;
  icon: LucideIcon;
  tone: 'primary' | 'danger';
  /** A covered action takes no keyboard focus. */
  isRevealed: boolean;
  onPress: () => void;
}

export function SwipeAction({
  label,
  icon,
  tone,
  isRevealed,
  onPress,
}: SwipeActionProps) {
  return (
    <Pressable
      role="button"
      disabled={!isRevealed}
      onPress={onPress}
      className={mergeClasses(
        'min-w-[88px] items-center justify-center gap-1 px-3 active:opacity-70',
        tone === 'danger' ? 'bg-danger' : 'bg-primary',
      )}>
      <Icon icon={icon} color="on-primary" />
      <Text variant="label" className="text-caption text-on-primary">
        {label}
      </Text>
    </Pressable>
  );
}
