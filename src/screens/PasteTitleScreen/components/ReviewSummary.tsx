import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Notice} from '@/components/Notice';
import {Separator} from '@/components/Separator';
import {Text} from '@/components/Text';
import {type DescriptionWarning, describeArea, formatArea} from '@/domain/lot';
import {confirmBoundaryRows} from '@/domain/lot/titleReview';
import {useIsTablet} from '@/hooks/useIsTablet';

import type {TitleReview} from '../useTitleReview';
import {ReviewVerdict} from './ReviewVerdict';
import {SourceExcerpt} from './SourceExcerpt';
import {StatusLine} from './StatusLine';

/** Warnings that belong to no row. */
const LOT_WARNING_KINDS: DescriptionWarning['kind'][] = [
  'tooManyCourses',
  'magneticBearings',
  'azimuthOrigin',
  'unusedCourse',
];
const MAX_NOTICE_COUNT = 6;
/** Above this count, flagged courses can be kept together even if closure does not support them. */
const MAX_INDIVIDUAL_CHECK_COUNT = 10;

interface ReviewSummaryProps {
  review: TitleReview;
  onOpenArea: () => void;
}

export function ReviewSummary({review, onOpenArea}: ReviewSummaryProps) {
  const isTablet = useIsTablet();
  const {
    parsedLot,
    lot,
    computation,
    rows,
    flaggedRows,
    areaWarning,
    isAreaFlagged,
    state,
    setState,
  } = review;
  const warnings = LOT_WARNING_KINDS.flatMap(kind =>
    parsedLot.warnings.filter(warning => warning.kind === kind),
  );
  const flaggedCourseCount = flaggedRows.filter(
    ({course, rowIndex}) => course && rowIndex !== null,
  ).length;
  const canKeepAll =
    flaggedCourseCount >
    (computation.verdict === 'closes' ? 1 : MAX_INDIVIDUAL_CHECK_COUNT);
  const computedArea = describeArea(computation);

  return (
    <View className="px-5 pt-3">
      <View className="gap-2">
        {!isTablet && <ReviewVerdict review={review} />}
        {warnings.slice(0, MAX_NOTICE_COUNT).map(({kind, message, span}) => {
          const [title = '', detail] = message.split(/\. (.*)/);
          return (
            <Notice
              key={`${kind}:${span.start}`}
              tone={kind === 'tooManyCourses' ? 'danger' : 'warning'}
              title={title}
              message={detail && `${detail}.`}>
              {kind === 'unusedCourse' && <SourceExcerpt span={span} />}
            </Notice>
          );
        })}
        {warnings.length > MAX_NOTICE_COUNT && (
          <Text variant="caption">
            Lines also left out: {warnings.length - MAX_NOTICE_COUNT}
          </Text>
        )}
        {canKeepAll && (
          <Button
            variant="tonal"
            isCompact
            label={`Keep ${flaggedCourseCount} flagged courses as read`}
            onPress={() => setState(confirmBoundaryRows(state, rows))}
          />
        )}
      </View>
      <ListRow
        title={
          lot.declaredArea === null
            ? 'No area on the title'
            : `${formatArea(lot.declaredArea)} on the title`
        }
        subtitle={computedArea ? `The courses give ${computedArea}` : undefined}
        onPress={onOpenArea}
      />
      {isAreaFlagged && areaWarning && (
        <View className="pb-3">
          <StatusLine
            icon={CircleAlert}
            tone="warning"
            text={areaWarning.message}
          />
        </View>
      )}
      <Separator />
    </View>
  );
}
