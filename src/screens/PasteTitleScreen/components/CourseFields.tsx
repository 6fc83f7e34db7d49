import {
  formatBearing,
  formatDistance,
  parseBearing,
  parseDistance,
} from '@/domain/lot';

import type {CourseForm} from '../useCourseForm';
import {FormTextField} from './FormTextField';

function getBearingHint(text: string): string {
  const result = parseBearing(text);
  return 'error' in result
    ? 'For example, N 45 30 E'
    : `Read as ${formatBearing(result.bearingDeg)}`;
}

function getDistanceHint(text: string): string | undefined {
  const result = parseDistance(text);
  return 'error' in result
    ? undefined
    : `Read as ${formatDistance(result.distance)}`;
}

export function CourseFields({
  courseForm: {form, storeDraft, submitCourse},
}: {
  courseForm: CourseForm;
}) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="bearing"
        label="Bearing"
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={60}
        getHint={getBearingHint}
        onChangeText={storeDraft}
        onSubmitEditing={() => form.setFocus('distance')}
      />
      <FormTextField
        control={form.control}
        name="distance"
        label="Distance"
        unit="m"
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={30}
        getHint={getDistanceHint}
        onChangeText={storeDraft}
        onSubmitEditing={submitCourse}
      />
    </>
  );
}
