import {Controller} from 'react-hook-form';

import {TextField} from '@/components/TextField';
import {
  formatBearing,
  formatDistance,
  parseBearing,
  parseDistance,
} from '@/domain/lot';

import type {CourseForm} from '../useCourseForm';

export function CourseFields({
  courseForm: {form, storeDraft, submitCourse},
}: {
  courseForm: CourseForm;
}) {
  return (
    <>
      <Controller
        control={form.control}
        name="bearing"
        render={({field, fieldState}) => {
          const result = parseBearing(field.value);
          return (
            <TextField
              ref={field.ref}
              label="Bearing"
              isMonospaced
              autoCapitalize="characters"
              enterKeyHint="next"
              submitBehavior="submit"
              maxLength={60}
              value={field.value}
              onChangeText={text => {
                field.onChange(text);
                storeDraft();
              }}
              onSubmitEditing={() => form.setFocus('distance')}
              error={fieldState.error?.message}
              hint={
                'error' in result
                  ? 'For example, N 45 30 E'
                  : `Read as ${formatBearing(result.bearingDeg)}`
              }
            />
          );
        }}
      />
      <Controller
        control={form.control}
        name="distance"
        render={({field, fieldState}) => {
          const result = parseDistance(field.value);
          return (
            <TextField
              ref={field.ref}
              label="Distance"
              unit="m"
              isMonospaced
              inputMode="decimal"
              enterKeyHint="done"
              maxLength={30}
              value={field.value}
              onChangeText={text => {
                field.onChange(text);
                storeDraft();
              }}
              onSubmitEditing={submitCourse}
              error={fieldState.error?.message}
              hint={
                'error' in result
                  ? undefined
                  : `Read as ${formatDistance(result.distance)}`
              }
            />
          );
        }}
      />
    </>
  );
}
