import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import type {CoordinateEntry} from '@/domain/coordinateEntry';
import {formatLength, parseCoordinate} from '@/domain/geodesy';

import {FieldError} from '../FieldError';
import {Text} from '../Text';
import {CoordinateInput} from './CoordinateInput';
import type {CoordinateFieldProps, LengthFieldName} from './types';
import {useFieldError} from './useFieldError';

interface LengthFieldProps extends CoordinateFieldProps {
  name: LengthFieldName;
  label: string;
  hint?: string;
  /** Shown before the text box. */
  children?: ReactNode;
}

/** Says how text with a comma or a space was understood. */
function describeReading(name: LengthFieldName, text: string): string | null {
  const length = parseCoordinate(name, text);
  return 'value' in length && /[,\s]/.test(text)
    ? `Read as ${formatLength(length.value, 3)}`
    : null;
}

export function LengthField({
  name,
  label,
  hint,
  children,
  ...props
}: LengthFieldProps) {
  const {control} = useFormContext<CoordinateEntry>();
  const caption = describeReading(name, useWatch({control, name})) ?? hint;
  const error = useFieldError(name);

  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <View className="flex-row gap-2">
        {children}
        <CoordinateInput
          name={name}
          label={label}
          unit="m"
          isInvalid={Boolean(error)}
          className="flex-1"
          {...props}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}
