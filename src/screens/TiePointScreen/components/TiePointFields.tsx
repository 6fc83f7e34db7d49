import {Controller, FormProvider} from 'react-hook-form';
import {Keyboard, View} from 'react-native';

import {Button} from '@/components/Button';
import {
  AngleFormatControl,
  GeographicFields,
  GridFields,
  PasteErrorNotice,
  ZoneField,
} from '@/components/CoordinateFields';
import type {Segment} from '@/components/SegmentedControl';
import {SegmentedField} from '@/components/SegmentedField';
import {TextField} from '@/components/TextField';
import {DATUMS} from '@/domain/geodesy';
import {
  MAX_TIE_POINT_NAME_LENGTH,
  type TiePointEntry,
} from '@/domain/lot/tiePointEntry';

import type {useTiePointForm} from '../useTiePointForm';

const DATUM_SEGMENTS = DATUMS.map(datum => ({value: datum, label: datum}));
const KIND_SEGMENTS: Segment<TiePointEntry['coordinateKind']>[] = [
  {value: 'grid', label: 'Grid'},
  {value: 'geographic', label: 'Geographic'},
];

export function TiePointFields({
  tiePointForm,
}: {
  tiePointForm: ReturnType<typeof useTiePointForm>;
}) {
  const {form, entry, pasteText, pasteError, selectAngleFormat, resetEntry} =
    tiePointForm;
  const isGrid = entry.coordinateKind === 'grid';
  const PositionFields = isGrid ? GridFields : GeographicFields;
  const {errors, isSubmitted} = form.formState;

  return (
    <FormProvider {...form}>
      <PasteErrorNotice error={pasteError} />
      <Controller
        control={form.control}
        name="name"
        render={({field}) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Monument, survey number, town"
            maxLength={MAX_TIE_POINT_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() =>
              form.setFocus(isGrid ? 'easting' : 'latitude.degrees')
            }
            error={isSubmitted ? errors.name?.message : undefined}
          />
        )}
      />
      <SegmentedField
        label="Datum"
        segments={DATUM_SEGMENTS}
        value={entry.datum}
        onChange={datum => form.setValue('datum', datum)}
        error={isSubmitted || entry.datum ? errors.datum?.message : undefined}
      />
      <SegmentedField
        label="Coordinates"
        segments={KIND_SEGMENTS}
        value={entry.coordinateKind}
        onChange={kind => form.setValue('coordinateKind', kind)}
      />
      {!isGrid && (
        <AngleFormatControl
          label="Entry format"
          value={entry.angleFormat}
          onChange={selectAngleFormat}
        />
      )}
      <PositionFields
        onPasteText={pasteText}
        onSubmit={Keyboard.dismiss}
        isLast
      />
      <ZoneField hasAuto={!isGrid} />
      <View className="items-end">
        <Button variant="text" label="Reset" onPress={resetEntry} />
      </View>
    </FormProvider>
  );
}
