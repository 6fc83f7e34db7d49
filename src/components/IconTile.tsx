import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {TONE_STYLES, type Tone} from './tones';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: Tone;
}) {
  const {backgroundClass, color} = TONE_STYLES[tone];
  return (
    <View
      className={mergeClasses(
        'h-10 w-10 items-center justify-center rounded-segment',
        backgroundClass,
      )}>
      <Icon icon={icon} color={color} />
    </View>
  );
}
