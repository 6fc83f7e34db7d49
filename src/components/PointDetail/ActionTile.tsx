import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import {Icon} from '../Icon';
import {Text} from '../Text';

interface ActionTileProps {
  label: string;
  accessibilityLabel: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A tonal button with its label under its icon, so that four actions fit one row. */
export function ActionTile({
  label,
  accessibilityLabel,
  icon,
  onPress,
}: ActionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-[52px] min-w-14 grow items-center justify-center gap-0.5 rounded-control bg-primary-tint px-1 py-1.5 active:opacity-70">
      <Icon icon={icon} color="primary" />
      <Text variant="badge" className="text-primary">
        {label}
      </Text>
    </Pressable>
  );
}
