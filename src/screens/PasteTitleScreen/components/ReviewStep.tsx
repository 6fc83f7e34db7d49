import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';
import {ClosureBadge} from '@/components/ClosureBadge';
import {LotPlot} from '@/components/LotPlot';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SegmentedControl} from '@/components/SegmentedControl';
import {SplitView} from '@/components/SplitView';
import {formatItemCount} from '@/domain/formatItemCount';
import {
  type Lot,
  MAX_COURSE_COUNT,
  type ParsedLot,
  formatLotName,
} from '@/domain/lot';
import type {ReviewRow} from '@/domain/lot/titleReview';
import {useIsTablet} from '@/hooks/useIsTablet';

import {areaDraftAtom} from '../atoms';
import {AreaSheet} from '../modals/AreaSheet';
import {BearingBasisSheet} from '../modals/BearingBasisSheet';
import {CourseSheet} from '../modals/CourseSheet';
import {useCourseForm} from '../useCourseForm';
import {useTitleReview} from '../useTitleReview';
import {CoursesTab} from './CoursesTab';
import {ReviewVerdict} from './ReviewVerdict';
import {TiePointTab} from './TiePointTab';

const TABS = [
  {value: 'courses', label: 'Courses'},
  {value: 'tiePoint', label: 'Tie point'},
] as const;

/** In a narrower window, the verdict badge would cut off the header's title. */
const MIN_BADGE_WINDOW_WIDTH = 360;

interface ReviewStepProps {
  parsedLot: ParsedLot;
  onAccept: (lot: Lot) => void;
}

export function ReviewStep({parsedLot, onAccept}: ReviewStepProps) {
  const isTablet = useIsTablet();
  const {width} = useWindowDimensions();
  const review = useTitleReview(parsedLot);
  const courseForm = useCourseForm(review);
  const areaDraft = useAtomValue(areaDraftAtom);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('courses');
  const [selectedKey, setSelectedKey] = useState<string>();
  const [isAreaSheetOpen, setIsAreaSheetOpen] = useState(false);
  const [isBasisRequested, setIsBasisRequested] = useState(false);
  const {lot, rows, flaggedRows, isAreaFlagged, state} = review;
  const selectedRow = rows.find(({key}) => key === selectedKey);
  const needsBasis = parsedLot.bearingBasis === 'true';

  function openRow(row: ReviewRow) {
    setTab('courses');
    setSelectedKey(row.key);
    courseForm.openRow(row);
  }

  /** The main button leads through whatever is still open before it accepts the lot. */
  function getNextAction() {
    const [flaggedRow] = flaggedRows;
    if (flaggedRow) {
      return {
        label: `Check ${formatItemCount(flaggedRows.length, 'flagged row')}`,
        onPress: () => openRow(flaggedRow),
      };
    }
    const {unconfirmedRow} = courseForm;
    if (unconfirmedRow) {
      return {
        label: 'Finish your correction',
        onPress: () => openRow(unconfirmedRow),
      };
    }
    if (isAreaFlagged || areaDraft !== null) {
      return {label: 'Check the area', onPress: () => setIsAreaSheetOpen(true)};
    }
    if (tab === 'courses' && parsedLot.ties.length > 0 && !state.tiePoint) {
      return {label: 'Next: tie point', onPress: () => setTab('tiePoint')};
    }
    return {
      label:
        review.openLot.courses.length > 0
          ? 'Replace the lot’s courses'
          : 'Use this lot',
      onPress: () => (needsBasis ? setIsBasisRequested(true) : onAccept(lot)),
    };
  }

  const plot = (
    <LotPlot
      computation={review.computation}
      tiePointName={lot.tiePoint?.name}
      selectedCourseIndex={selectedRow?.courseIndex}
      onSelectCourse={index =>
        setSelectedKey(rows.find(({courseIndex}) => courseIndex === index)?.key)
      }
      isTieLineSelected={selectedRow?.rowIndex === null}
      onSelectTieLine={() =>
        setSelectedKey(rows.find(({rowIndex}) => rowIndex === null)?.key)
      }
    />
  );

  return (
    <>
      <ScreenHeader title="Review" subtitle={formatLotName(lot)}>
        {!isTablet && width >= MIN_BADGE_WINDOW_WIDTH && (
          <ClosureBadge computation={review.computation} />
        )}
      </ScreenHeader>
      <SplitView
        primary={
          <>
            <SegmentedControl
              label="Review"
              segments={TABS}
              value={tab}
              onChange={setTab}
              className="mx-5 mb-3"
            />
            {!isTablet && tab === 'courses' && (
              <View className="h-[30%]">{plot}</View>
            )}
            {tab === 'courses' ? (
              <CoursesTab
                review={review}
                selectedRow={selectedRow}
                onOpenRow={openRow}
                onOpenArea={() => setIsAreaSheetOpen(true)}
              />
            ) : (
              <TiePointTab review={review} />
            )}
            <ActionBar>
              <Button
                {...getNextAction()}
                isDisabled={lot.courses.length > MAX_COURSE_COUNT}
                className="flex-1"
              />
            </ActionBar>
          </>
        }
        secondary={
          <>
            {plot}
            <View className="px-5 py-3">
              <ReviewVerdict review={review} />
            </View>
          </>
        }
      />
      <CourseSheet courseForm={courseForm} />
      <AreaSheet
        review={review}
        isVisible={isAreaSheetOpen}
        onClose={() => setIsAreaSheetOpen(false)}
      />
      <BearingBasisSheet
        lot={lot}
        isVisible={isBasisRequested}
        onChoose={bearingBasis => onAccept({...lot, bearingBasis})}
        onClose={() => setIsBasisRequested(false)}
      />
    </>
  );
}
