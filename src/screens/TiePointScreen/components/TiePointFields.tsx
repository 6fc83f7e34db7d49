import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useRef} from 'react';
import {Controller, FormProvider} from 'react-hook-form';
import {Keyboard, type TextInput} from 'react-native';

import {Button} from '@/components/Button';
import {
  GeographicFields,
  GridFields,
  PasteErrorNotice,
  ZoneField,
} from '@/components/CoordinateFields';
import {SectionHeader} from '@/components/SectionHeader';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {SegmentedField} from '@/components/SegmentedField';
import {TextField} from '@/components/TextField';
import {DATUMS} from '@/domain/geodesy';
import {MAX_TIE_POINT_NAME_LENGTH} from '@/domain/lot/tiePointEntry';

import type {PositionFormat, useTiePointForm} from '../useTiePointForm';

const DATUM_SEGMENTS = DATUMS.map(datum => ({value: datum, label: datum}));
const FORMAT_SEGMENTS: Segment<PositionFormat>[] = [
  {value: 'grid', label: 'Grid'},
  {value: 'dms', label: 'DMS'},
  {value: 'decimal', label: 'Decimal degrees'},
];

export function TiePointFields({
  tiePointForm,
}: {
  tiePointForm: ReturnType<typeof useTiePointForm>;
}) {
  const positionRef = useRef<TextInput>(null);
  const {
    form,
    entry,
    pasteText,
    pasteError,
    pasteClipboard,
    selectFormat,
    resetPosition,
  } = tiePointForm;
  const isGrid = entry.coordinateKind === 'grid';
  const PositionFields = isGrid ? GridFields : GeographicFields;
  const {errors, isSubmitted} = form.formState;

  return (
    <FormProvider {...form}>
      <Controller
        control={form.control}
        name="name"
        render={({field}) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="ID, survey no., town"
            maxLength={MAX_TIE_POINT_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => positionRef.current?.focus()}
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
      <SectionHeader title="Position">
        <Button
          variant="text"
          icon={ClipboardPaste}
          label="Paste"
          onPress={pasteClipboard}
        />
        <Button
          variant="text"
          label="Reset"
          onPress={resetPosition}
          className="ml-2"
        />
      </SectionHeader>
      <PasteErrorNotice error={pasteError} />
      <SegmentedControl
        label="Entry format"
        segments={FORMAT_SEGMENTS}
        value={isGrid ? 'grid' : entry.angleFormat}
        onChange={selectFormat}
      />
      <PositionFields
        inputRef={positionRef}
        onPasteText={pasteText}
        onSubmit={Keyboard.dismiss}
        isLast
      />
      <ZoneField hasAuto={!isGrid} />
    </FormProvider>
  );
}
