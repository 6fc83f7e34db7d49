import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TONE_STYLES, type Tone} from '@/components/tones';
import {joinUnits} from '@/utils/joinUnits';
import {mergeClasses} from '@/utils/mergeClasses';

interface StatusLineProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
}

export function StatusLine({icon, tone, text}: StatusLineProps) {
  const {color, textClass} = TONE_STYLES[tone];
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={icon} color={color} size={14} />
      </View>
      <Text
        variant="caption"
        className={mergeClasses('flex-1 font-sans-semibold', textClass)}>
        {joinUnits(text)}
      </Text>
    </View>
  );
}
