import {View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import {FieldError} from './FieldError';
import {Input, type InputProps} from './Input';
import {Text} from './Text';

interface TextFieldProps extends Omit<InputProps, 'isInvalid'> {
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
}

export function TextField({error, hint, className, ...props}: TextFieldProps) {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="caption" aria-hidden>
        {props.label}
      </Text>
      <Input isInvalid={Boolean(error)} {...props} />
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
