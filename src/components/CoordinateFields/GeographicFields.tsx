import {useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';

import {AngleField} from './AngleField';
import type {CoordinateFieldProps} from './types';

export function GeographicFields(props: CoordinateFieldProps) {
  const {setFocus} = useFormContext<CoordinateEntry>();
  return (
    <>
      <AngleField
        axis="latitude"
        onPasteText={props.onPasteText}
        onSubmit={() => setFocus('longitude.degrees')}
      />
      <AngleField axis="longitude" {...props} />
    </>
  );
}
