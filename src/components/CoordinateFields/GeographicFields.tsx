import {useRef} from 'react';
import type {TextInput} from 'react-native';

import {AngleField} from './AngleField';
import type {CoordinateFieldProps} from './types';

export function GeographicFields({inputRef, ...props}: CoordinateFieldProps) {
  const longitudeRef = useRef<TextInput>(null);
  return (
    <>
      <AngleField
        axis="latitude"
        inputRef={inputRef}
        onPasteText={props.onPasteText}
        onSubmit={() => longitudeRef.current?.focus()}
      />
      <AngleField axis="longitude" inputRef={longitudeRef} {...props} />
    </>
  );
}
