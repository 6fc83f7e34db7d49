import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Figure} from '@/components/Figure';
import {Icon} from '@/components/Icon';
import {formatBearing, formatDistance} from '@/domain/lot';
import {type ReviewRow, getRowValues} from '@/domain/lot/titleReview';
import {mergeClasses} from '@/utils/mergeClasses';

import {RowNotes} from './RowNotes';
import {SourceExcerpt} from './SourceExcerpt';

interface ReviewCourseRowProps {
  row: ReviewRow;
  isSelected: boolean;
  onPress: () => void;
}

export function ReviewCourseRow({
  row,
  isSelected,
  onPress,
}: ReviewCourseRowProps) {
  const {label, parsed, status, rowIndex} = row;
  const {bearingDeg, distance} = getRowValues(row);
  const isFlagged = status === 'flagged';
  const plainTone = rowIndex === null || isSelected ? 'primary' : 'neutral';
  const figureClass =
    status === 'leftOut' ? 'text-secondary line-through' : undefined;

  return (
    <Pressable
      role="button"
      testID="review-row"
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-start gap-3 py-3 pl-5 pr-4 active:bg-muted',
        isSelected ? 'bg-primary-tint' : 'bg-surface',
      )}>
      <Badge
        label={label}
        tone={isFlagged ? 'warning' : plainTone}
        className="min-w-12 px-1"
      />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Figure className={figureClass}>
            {bearingDeg === null ? 'Bearing?' : formatBearing(bearingDeg)}
          </Figure>
          <Figure className={mergeClasses('ml-auto', figureClass)}>
            {distance === null ? 'Distance?' : formatDistance(distance)}
          </Figure>
        </View>
        {parsed && (
          <SourceExcerpt
            span={parsed.span}
            warnings={isFlagged ? parsed.warnings : []}
          />
        )}
        <RowNotes row={row} />
      </View>
      <View className="pt-0.5">
        <Icon icon={ChevronRight} color="secondary" />
      </View>
    </Pressable>
  );
}
