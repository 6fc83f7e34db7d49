import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Illustration} from './Illustration';
import {Text} from './Text';
import type {Tone} from './tones';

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
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 px-8 py-6">
      <Illustration icon={icon} tone={tone} />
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
