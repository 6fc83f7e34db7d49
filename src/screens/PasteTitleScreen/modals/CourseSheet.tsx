import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {BottomSheet} from '@/modals/BottomSheet';

import {CourseFields} from '../components/CourseFields';
import {RemainingCourse} from '../components/RemainingCourse';
import {RowNotes} from '../components/RowNotes';
import {SourceExcerpt} from '../components/SourceExcerpt';
import {formatRowTitle} from '../reviewText';
import type {CourseForm} from '../useCourseForm';

export function CourseSheet({courseForm}: {courseForm: CourseForm}) {
  const {row, applyCourse, openInsertion, submitCourse} = courseForm;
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
              onPress={() => applyCourse(null)}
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
      <CourseFields courseForm={courseForm} />
      <RemainingCourse courseForm={courseForm} />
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
