import {useRef} from 'react';
import type {TextInput} from 'react-native';

import {LengthField} from './LengthField';
import type {CoordinateFieldProps} from './types';

export function GridFields({inputRef, ...props}: CoordinateFieldProps) {
  const northingRef = useRef<TextInput>(null);
  return (
    <>
      <LengthField
        name="easting"
        label="Easting"
        inputRef={inputRef}
        onPasteText={props.onPasteText}
        onSubmit={() => northingRef.current?.focus()}
      />
      <LengthField
        name="northing"
        label="Northing"
        inputRef={northingRef}
        {...props}
      />
    </>
  );
}
