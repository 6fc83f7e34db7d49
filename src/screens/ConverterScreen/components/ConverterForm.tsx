import {useRef} from 'react';
import {FormProvider} from 'react-hook-form';
import {type TextInput, View} from 'react-native';

import {Button} from '@/components/Button';
import {
  AngleFormatControl,
  GeographicFields,
  GridFields,
  HeightField,
  ZoneField,
} from '@/components/CoordinateFields';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {SegmentedField} from '@/components/SegmentedField';
import {Text} from '@/components/Text';
import {
  type ConverterEntry,
  type ConverterMode,
  getInputDatum,
} from '@/domain/converter';
import type {ControlPoint} from '@/domain/dataset';

import type {Converter} from '../useConverter';
import {EntryNotices} from './EntryNotices';

const MODE_SEGMENTS: Segment<ConverterMode>[] = [
  {value: 'geographicToGrid', label: 'Geo → Grid'},
  {value: 'gridToGeographic', label: 'Grid → Geo'},
  {value: 'datum', label: 'PRS92 ↔ WGS84'},
];

interface ConverterFormProps {
  converter: Converter;
  /** The control point whose coordinates the fields hold. */
  sourcePoint: ControlPoint | null;
}

export function ConverterForm({converter, sourcePoint}: ConverterFormProps) {
  const heightRef = useRef<TextInput>(null);
  const {form, entry, pasteText, convertEntry} = converter;
  const {mode, localDatum} = entry;
  const lastFieldProps = {
    onPasteText: pasteText,
    onSubmit: convertEntry,
    isLast: true,
  };
  const directionSegments: Segment<ConverterEntry['direction']>[] = [
    {value: 'toWgs84', label: `${localDatum} → WGS84`},
    {value: 'fromWgs84', label: `WGS84 → ${localDatum}`},
  ];

  return (
    <FormProvider {...form}>
      <SegmentedControl
        label="Conversion"
        segments={MODE_SEGMENTS}
        value={mode}
        onChange={converter.selectMode}
      />
      <EntryNotices converter={converter} sourcePoint={sourcePoint} />
      {mode === 'datum' && (
        <SegmentedField
          label="Direction"
          segments={directionSegments}
          value={entry.direction}
          onChange={direction => form.setValue('direction', direction)}
        />
      )}
      <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-4 gap-y-1">
        <Text variant="headline" role="heading" className="grow-[999]">
          {getInputDatum(entry)}{' '}
          {mode === 'gridToGeographic' ? 'grid' : 'position'}
        </Text>
        <View className="grow flex-row items-center justify-between gap-4">
          {mode !== 'gridToGeographic' && (
            <AngleFormatControl
              label="Entry format"
              value={entry.angleFormat}
              onChange={converter.selectAngleFormat}
            />
          )}
          <Button variant="text" label="Reset" onPress={converter.resetEntry} />
        </View>
      </View>
      {mode === 'gridToGeographic' && <GridFields {...lastFieldProps} />}
      {mode === 'geographicToGrid' && <GeographicFields {...lastFieldProps} />}
      {mode === 'datum' ? (
        <>
          <GeographicFields
            onPasteText={pasteText}
            onSubmit={() => heightRef.current?.focus()}
          />
          <HeightField inputRef={heightRef} {...lastFieldProps} />
        </>
      ) : (
        <ZoneField hasAuto={mode === 'geographicToGrid'} />
      )}
      <Button
        label="Convert"
        isDisabled={!form.formState.isValid}
        onPress={convertEntry}
      />
    </FormProvider>
  );
}
