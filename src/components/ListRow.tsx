import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';
import type {Tone} from './tones';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to a chevron when the row is pressable. Pass null for none. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  isDisabled = false,
  trailing = onPress && <Icon icon={ChevronRight} color="secondary" />,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      <View className="flex-1">
        <Text
          variant="label"
          className={mergeClasses(isDisabled && 'text-secondary')}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(ROW_CLASS, 'active:opacity-60')}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS}>{content}</View>
  );
}
