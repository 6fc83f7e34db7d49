import {useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';

import {LengthField} from './LengthField';
import type {CoordinateFieldProps} from './types';

export function GridFields(props: CoordinateFieldProps) {
  const {setFocus} = useFormContext<CoordinateEntry>();
  return (
    <>
      <LengthField
        name="easting"
        label="Easting"
        onPasteText={props.onPasteText}
        onSubmit={() => setFocus('northing')}
      />
      <LengthField name="northing" label="Northing" {...props} />
    </>
  );
}
