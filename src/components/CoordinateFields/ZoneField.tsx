import {useController, useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';

import {SegmentedField} from '../SegmentedField';
import {ZONE_SEGMENTS} from './zoneSegments';

const AUTO_AND_ZONE_SEGMENTS = [{value: null, label: 'Auto'}, ...ZONE_SEGMENTS];

/** `hasAuto` needs a longitude to detect the zone from. */
export function ZoneField({hasAuto}: {hasAuto: boolean}) {
  const {control} = useFormContext<CoordinateEntry>();
  const {field, fieldState} = useController({control, name: 'zone'});

  return (
    <SegmentedField<CoordinateEntry['zone']>
      label="Zone"
      segments={hasAuto ? AUTO_AND_ZONE_SEGMENTS : ZONE_SEGMENTS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
