import Plus from 'lucide-react-native/icons/plus';
import {useRef} from 'react';
import {type TextInput, View} from 'react-native';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Figure} from '@/components/Figure';
import {Text} from '@/components/Text';
import {TextField} from '@/components/TextField';
import {formatBearing, formatDistance} from '@/domain/lot';
import {BottomSheet} from '@/modals/BottomSheet';

import {RowNotes} from '../components/RowNotes';
import {SourceExcerpt} from '../components/SourceExcerpt';
import {formatRowTitle} from '../reviewText';
import type {CourseForm} from '../useCourseForm';

export function CourseSheet({courseForm}: {courseForm: CourseForm}) {
  const distanceRef = useRef<TextInput>(null);
  const {
    row,
    text,
    bearing,
    distance,
    isSubmitted,
    remainingCourse,
    changeText,
    openInsertion,
    submitCourse,
  } = courseForm;
  const rowIndex = row?.rowIndex ?? null;

  return (
    <BottomSheet
      isVisible={courseForm.isOpen}
      title={row ? formatRowTitle(row) : 'Add a course'}
      onClose={courseForm.closeSheet}
      footer={
        <>
          {row && row.status !== 'leftOut' && (
            <Button
              variant="tonal"
              label="Leave out"
              onPress={courseForm.leaveOutRow}
              className="flex-1"
            />
          )}
          <Button
            label={row ? 'Confirm' : 'Add'}
            onPress={submitCourse}
            className="flex-1"
          />
        </>
      }>
      {row?.parsed && (
        <Card className="gap-2 p-3">
          <SourceExcerpt
            variant="body"
            span={row.parsed.span}
            warnings={row.parsed.warnings}
          />
          <RowNotes row={row} />
        </Card>
      )}
      <TextField
        label="Bearing"
        isMonospaced
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={60}
        value={text.bearing}
        onChangeText={value => changeText({bearing: value})}
        onSubmitEditing={() => distanceRef.current?.focus()}
        error={isSubmitted && 'error' in bearing ? bearing.error : undefined}
        hint={
          'error' in bearing
            ? 'For example, N 45 30 E'
            : `Read as ${formatBearing(bearing.bearingDeg)}`
        }
      />
      <TextField
        ref={distanceRef}
        label="Distance"
        unit="m"
        isMonospaced
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={30}
        value={text.distance}
        onChangeText={value => changeText({distance: value})}
        onSubmitEditing={submitCourse}
        error={isSubmitted && 'error' in distance ? distance.error : undefined}
        hint={
          'error' in distance
            ? undefined
            : `Read as ${formatDistance(distance.distance)}`
        }
      />
      {remainingCourse && (
        <View>
          <Text variant="caption">
            The other courses leave this gap. Check it against the plan.
          </Text>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Figure>
              {formatBearing(remainingCourse.bearingDeg, 'minute')}
            </Figure>
            <Figure>{formatDistance(remainingCourse.distance)}</Figure>
          </View>
        </View>
      )}
      {rowIndex !== null && (
        <View className="-my-2 flex-row flex-wrap gap-x-6">
          <Button
            variant="text"
            icon={Plus}
            label="Add before"
            onPress={() => openInsertion(rowIndex)}
          />
          <Button
            variant="text"
            icon={Plus}
            label="Add after"
            onPress={() => openInsertion(rowIndex + 1)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
