import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Figure} from '@/components/Figure';
import {Text} from '@/components/Text';
import {
  describeCorrection,
  formatBearing,
  formatCourseLabel,
  formatDistance,
} from '@/domain/lot/traverse';
import type {LotCourse} from '@/domain/lot/types';

interface AppliedCorrectionsProps {
  courses: readonly LotCourse[];
  onUndo: (courseId: string) => void;
}

export function AppliedCorrections({courses, onUndo}: AppliedCorrectionsProps) {
  return courses.map(({id, bearingDeg, distance, correction}, courseIndex) => {
    if (!correction) {
      return null;
    }
    const label = formatCourseLabel(courseIndex, courses.length);
    return (
      <Card key={id} className="mt-2 gap-1 pt-1">
        <View className="flex-row items-center gap-2">
          <Badge label={label} tone="primary" />
          <Text variant="label" className="flex-1">
            Corrected
          </Text>
          <Button
            variant="text"
            icon={Undo2}
            label="Undo"
            accessibilityLabel={`Undo the correction of course ${label}`}
            onPress={() => onUndo(id)}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          <Figure>{formatBearing(bearingDeg)}</Figure>
          <Figure>{formatDistance(distance)}</Figure>
        </View>
        <Text variant="caption">{describeCorrection(correction)}</Text>
      </Card>
    );
  });
}
