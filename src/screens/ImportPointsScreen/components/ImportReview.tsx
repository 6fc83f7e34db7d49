import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {InsetSeparator} from '@/components/InsetSeparator';
import {Notice} from '@/components/Notice';
import {SectionHeader} from '@/components/SectionHeader';
import {SplitView} from '@/components/SplitView';
import type {PointReadResult} from '@/domain/dataset/csv';
import {formatItemCount} from '@/domain/formatItemCount';
import {useIsTablet} from '@/hooks/useIsTablet';

import {usePointImport} from '../usePointImport';
import {FirstPointCard} from './FirstPointCard';
import {ProgressPanel} from './ProgressPanel';
import {RefusedRowItem} from './RefusedRowItem';
import {ReplacementSwitch} from './ReplacementSwitch';
import {ReviewNotices} from './ReviewNotices';
import {StepActions} from './StepActions';

interface ImportReviewProps {
  fileName: string;
  result: PointReadResult;
  ignoredHeaders: string[];
  onPreviousStep: () => void;
}

export function ImportReview({
  fileName,
  result,
  ignoredHeaders,
  onPreviousStep,
}: ImportReviewProps) {
  const {points, refusedRows} = result;
  const isTablet = useIsTablet();
  const [isReplacement, setIsReplacement] = useState(false);
  const {progress, isError, startImport, cancelImport} = usePointImport();

  if (progress) {
    return (
      <ProgressPanel
        title="Storing your points"
        progress={progress}
        onCancel={cancelImport}
      />
    );
  }

  const firstPointCard = points[0] && <FirstPointCard point={points[0]} />;
  const header = (
    <>
      <View className="gap-3 px-5 pt-2">
        <ReviewNotices result={result} ignoredHeaders={ignoredHeaders} />
        <ReplacementSwitch
          fileName={fileName}
          value={isReplacement}
          onChange={setIsReplacement}
        />
      </View>
      {!isTablet && firstPointCard}
      {refusedRows.length > 0 && (
        <View className="px-5">
          <SectionHeader title="Refused rows" />
        </View>
      )}
    </>
  );

  return (
    <>
      <SplitView
        primary={
          <FlashList
            data={refusedRows}
            keyExtractor={row => String(row.lineNumber)}
            renderItem={({item}) => <RefusedRowItem row={item} />}
            ItemSeparatorComponent={InsetSeparator}
            ListHeaderComponent={header}
          />
        }
        secondary={<ScrollView>{firstPointCard}</ScrollView>}
      />
      {isError && (
        <Notice
          tone="danger"
          title="The points were not stored"
          message="Nothing has changed. Check the free storage, then try again."
          className="mx-5 my-2"
        />
      )}
      <StepActions
        label={`Import ${formatItemCount(points.length, 'point')}`}
        isDisabled={points.length === 0}
        onPress={() => startImport({name: fileName, points, isReplacement})}
        onPreviousStep={onPreviousStep}
      />
    </>
  );
}
