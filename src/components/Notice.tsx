import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import {Icon} from './Icon';
import {Text} from './Text';
import {TONE_STYLES, type Tone} from './tones';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: TriangleAlert,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Makes the whole notice a button, with a chevron. */
  onPress?: () => void;
  /** Shown under the message, such as a text button. */
  children?: ReactNode;
  className?: string;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
  children,
  className,
}: NoticeProps) {
  const {backgroundClass, textClass, color} = TONE_STYLES[tone];
  const containerClass = mergeClasses(
    'flex-row gap-2.5 rounded-control px-3 py-[13px]',
    backgroundClass,
    className,
  );
  const content = (
    <>
      <View className="pt-px">
        <Icon icon={icon} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          className={mergeClasses('py-0.5 text-control', textClass)}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" className="text-foreground">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(containerClass, 'active:opacity-70')}>
      {content}
      <View className="self-center">
        <Icon icon={ChevronRight} color={color} />
      </View>
    </Pressable>
  ) : (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={containerClass}>
      {content}
    </View>
  );
}
