import {useController, useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';
import {ZONES, type Zone, formatZoneNumeral} from '@/domain/geodesy';

import type {Segment} from '../SegmentedControl';
import {SegmentedField} from '../SegmentedField';

const ZONE_SEGMENTS: Segment<Zone | null>[] = ZONES.map(zone => ({
  value: zone,
  label: formatZoneNumeral(zone),
}));
const AUTO_AND_ZONE_SEGMENTS = [{value: null, label: 'Auto'}, ...ZONE_SEGMENTS];

/** `hasAuto` needs a longitude to detect the zone from. */
export function ZoneField({hasAuto}: {hasAuto: boolean}) {
  const {control} = useFormContext<CoordinateEntry>();
  const {field, fieldState} = useController({control, name: 'zone'});

  return (
    <SegmentedField
      label="Zone"
      segments={hasAuto ? AUTO_AND_ZONE_SEGMENTS : ZONE_SEGMENTS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
