import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, useState} from 'react';
import {ScrollView, View} from 'react-native';

import {Illustration} from './Illustration';
import {Text} from './Text';
import type {Tone} from './tones';

/** In a shorter parent, the illustration would push the text and the action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 320;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The one action that leads out of this state. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when the parent is short. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  const [isShort, setIsShort] = useState(false);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({nativeEvent}) =>
        setIsShort(nativeEvent.layout.height < MIN_ILLUSTRATED_HEIGHT)
      }
      contentContainerClassName="grow items-center justify-center gap-4 px-8 py-4">
      {!isShort && <Illustration icon={icon} tone={tone} />}
      <View className="w-full max-w-[340px] gap-1">
        <Text variant="headline" role="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text className="text-center text-secondary">{message}</Text>
        ) : null}
      </View>
      {children}
    </ScrollView>
  );
}
