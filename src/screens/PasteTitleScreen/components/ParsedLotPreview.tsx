import {View} from 'react-native';

import {LotPlot} from '@/components/LotPlot';
import type {ParsedLot} from '@/domain/lot';

import {useTitleReview} from '../useTitleReview';
import {ReviewVerdict} from './ReviewVerdict';

export function ParsedLotPreview({parsedLot}: {parsedLot: ParsedLot}) {
  const review = useTitleReview(parsedLot);
  return (
    <>
      <LotPlot computation={review.computation} />
      <View className="px-5 py-3">
        <ReviewVerdict review={review} />
      </View>
    </>
  );
}
