import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';

type ChoiceFieldProps<Value> = ComponentProps<
  typeof SegmentedControl<Value>
> & {hint: string};

export function ChoiceField<Value>({hint, ...props}: ChoiceFieldProps<Value>) {
  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} />
      <Text variant="caption">{hint}</Text>
    </View>
  );
}
