import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Figure} from '@/components/Figure';
import {Text} from '@/components/Text';
import {formatBearing, formatDistance} from '@/domain/lot';

import type {CourseForm} from '../useCourseForm';

export function RemainingCourse({
  courseForm: {remainingCourse, canCompute, applyCourse},
}: {
  courseForm: CourseForm;
}) {
  if (!remainingCourse) {
    return null;
  }
  return (
    <Card className="gap-1 p-3">
      <Text variant="caption">The other courses leave this gap</Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Figure>{formatBearing(remainingCourse.bearingDeg)}</Figure>
        <Figure>{formatDistance(remainingCourse.distance)}</Figure>
      </View>
      {canCompute && (
        <Button
          variant="text"
          label="Use as a computed course"
          onPress={() => applyCourse(remainingCourse)}
          className="-mb-3 self-start"
        />
      )}
    </Card>
  );
}
