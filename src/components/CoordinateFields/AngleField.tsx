import {useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {type TextInput, View} from 'react-native';

import {
  type AngleAxis,
  type CoordinateEntry,
  formatAngleEntry,
  isCompoundAngle,
  parseAngleEntry,
} from '@/domain/coordinateEntry';
import {
  type DmsText,
  formatLatitude,
  formatLongitude,
  parseCoordinate,
} from '@/domain/geodesy';
import {mergeClasses} from '@/utils/mergeClasses';

import {FieldError} from '../FieldError';
import {Text} from '../Text';
import {CoordinateInput} from './CoordinateInput';
import type {CoordinateFieldProps} from './types';
import {useFieldError} from './useFieldError';

const AXES = {
  latitude: {label: 'Latitude', hemisphere: 'N', formatAngle: formatLatitude},
  longitude: {
    label: 'Longitude',
    hemisphere: 'E',
    formatAngle: formatLongitude,
  },
};

/** The wide field goes to the part that has decimals: a handheld GPS shows them in the minutes. */
function getBasisClasses({minutes, seconds}: DmsText) {
  if (minutes.length > 2 && seconds.length <= 2) {
    return {minutes: 'basis-[133px]', seconds: 'basis-14'};
  }
  return {
    minutes: 'basis-14',
    // A sixth decimal moves the seconds to a line of their own on the narrowest phones.
    seconds: seconds.length > 8 ? 'basis-[146px]' : 'basis-[133px]',
  };
}

export function AngleField({
  axis,
  inputRef,
  onPasteText,
  onSubmit,
  isLast,
}: CoordinateFieldProps & {axis: AngleAxis}) {
  const minutesRef = useRef<TextInput>(null);
  const secondsRef = useRef<TextInput>(null);
  const {control, setValue} = useFormContext<CoordinateEntry>();
  const [angleFormat, entry] = useWatch({control, name: ['angleFormat', axis]});
  const degreesError = useFieldError(`${axis}.degrees`);
  const minutesError = useFieldError(`${axis}.minutes`);
  const secondsError = useFieldError(`${axis}.seconds`);

  const {label, hemisphere, formatAngle} = AXES[axis];
  const isDms = angleFormat === 'dms';
  const basisClasses = getBasisClasses(entry);
  const errors = [
    ...new Set([degreesError, minutesError, secondsError]),
  ].filter(error => error !== undefined);
  const angle = parseAngleEntry(axis, entry, angleFormat);
  const showsReading =
    errors.length === 0 && (!isDms || isCompoundAngle(entry.degrees));

  /** A whole angle, such as `14°35'00" N`, is spread over the three fields. */
  function pasteIntoDegrees(text: string): boolean {
    const pastedAngle = parseCoordinate(axis, text);
    if (isDms && isCompoundAngle(text) && 'value' in pastedAngle) {
      setValue(axis, formatAngleEntry(pastedAngle.value, 'dms'));
      setValue('isSample', false);
      return true;
    }
    return onPasteText(text);
  }

  return (
    <View className="gap-1.5">
      <Text variant="caption" aria-hidden>
        {label} ({hemisphere})
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <CoordinateInput
          inputRef={inputRef}
          name={`${axis}.degrees`}
          label={isDms ? `${label} degrees` : label}
          unit="°"
          isInvalid={Boolean(degreesError)}
          isLast={isLast && !isDms}
          onPasteText={pasteIntoDegrees}
          onSubmit={isDms ? () => minutesRef.current?.focus() : onSubmit}
          className="grow basis-[75px] gap-0"
        />
        {isDms && (
          <>
            <CoordinateInput
              inputRef={minutesRef}
              name={`${axis}.minutes`}
              label={`${label} minutes`}
              unit="′"
              isInvalid={Boolean(minutesError)}
              onPasteText={onPasteText}
              onSubmit={() => secondsRef.current?.focus()}
              className={mergeClasses('grow gap-0', basisClasses.minutes)}
            />
            <CoordinateInput
              inputRef={secondsRef}
              name={`${axis}.seconds`}
              label={`${label} seconds`}
              unit="″"
              isInvalid={Boolean(secondsError)}
              isLast={isLast}
              onPasteText={onPasteText}
              onSubmit={onSubmit}
              className={mergeClasses('grow gap-0', basisClasses.seconds)}
            />
          </>
        )}
      </View>
      {errors.map(error => (
        <FieldError key={error} message={error} />
      ))}
      {showsReading && 'value' in angle && (
        <Text variant="caption">Read as {formatAngle(angle.value, 'dms')}</Text>
      )}
    </View>
  );
}
