import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {Text} from './Text';
import {TONE_STYLES, type Tone} from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({label, tone = 'neutral', icon, className}: BadgeProps) {
  const {backgroundClass, textClass, color} = TONE_STYLES[tone];

  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-1 rounded-badge px-2 py-1',
        backgroundClass,
        className,
      )}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" className={mergeClasses('shrink', textClass)}>
        {label}
      </Text>
    </View>
  );
}
