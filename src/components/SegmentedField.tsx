import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {FieldError} from './FieldError';
import {SegmentedControl} from './SegmentedControl';
import {Text} from './Text';

/** A `SegmentedControl` in a form, with a visible label and its error or hint. */
export function SegmentedField<Value>({
  error,
  hint,
  ...props
}: ComponentProps<typeof SegmentedControl<Value>> & {
  error?: string;
  hint?: string;
}) {
  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        {props.label}
      </Text>
      <SegmentedControl {...props} />
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
