import {useMemo} from 'react';

import {ZONE_SEGMENTS} from '@/components/CoordinateFields';
import {Notice} from '@/components/Notice';
import {ScrollBody} from '@/components/ScrollBody';
import {SegmentedField} from '@/components/SegmentedField';
import {TextField} from '@/components/TextField';
import {
  type PointDefaults,
  type PointTable,
  hasValues,
} from '@/domain/dataset/csv';
import type {Zone} from '@/domain/geodesy';

import {ProvinceField} from './ProvinceField';
import {StepActions} from './StepActions';

const DATUM_SEGMENTS = [
  {value: 'PRS92', label: 'PRS92'},
  {value: 'Luzon 1911', label: 'Luzon 1911'},
] as const;
const AUTO_SEGMENT = {value: 'auto', label: 'Auto'} as const;

interface DefaultsFormProps {
  table: PointTable;
  fields: (keyof PointDefaults)[];
  defaults: PointDefaults;
  onChange: (changes: PointDefaults) => void;
  onSubmit: () => void;
  onChangeFile: () => void;
}

/** Nothing is preselected: a wrong datum or zone gives plausible wrong positions. */
export function DefaultsForm({
  table,
  fields,
  defaults,
  onChange,
  onSubmit,
  onChangeFile,
}: DefaultsFormProps) {
  const hasGridValues = useMemo(() => hasValues(table, 'easting'), [table]);

  return (
    <>
      <ScrollBody className="w-full max-w-[600px] self-center pt-2">
        <Notice
          tone="primary"
          title="Some details are not in the file"
          message="Take them from the certificate or the survey plan. Each answer applies to every point in the file."
        />
        {fields.includes('datum') && (
          <SegmentedField
            label="Datum"
            hint="A monument’s values typically differ by 2–20 metres between the two. Convert WGS84 (GPS) positions to PRS92 first."
            segments={DATUM_SEGMENTS}
            value={defaults.datum ?? null}
            onChange={datum => onChange({datum})}
          />
        )}
        {fields.includes('zone') && (
          <SegmentedField<Zone | 'auto'>
            label="Zone"
            hint={
              hasGridValues
                ? 'The PTM zone of the eastings and northings. The next zone is over 200 kilometres away. UTM values look alike and cannot be imported.'
                : 'Eastings and northings are computed in this zone. Auto takes the nearest to each point.'
            }
            segments={
              hasGridValues ? ZONE_SEGMENTS : [AUTO_SEGMENT, ...ZONE_SEGMENTS]
            }
            value={defaults.zone ?? null}
            onChange={zone => onChange({zone})}
          />
        )}
        {fields.includes('province') && (
          <ProvinceField
            value={defaults.province}
            onChange={province => onChange({province})}
          />
        )}
        {fields.includes('municipality') && (
          <TextField
            label="Municipality"
            autoCapitalize="words"
            value={defaults.municipality ?? ''}
            onChangeText={text => onChange({municipality: text.trimStart()})}
          />
        )}
      </ScrollBody>
      <StepActions
        label="Check rows"
        isDisabled={fields.some(field => !defaults[field])}
        onPress={onSubmit}
        onPreviousStep={onChangeFile}
      />
    </>
  );
}
