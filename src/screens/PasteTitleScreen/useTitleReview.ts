import {useAtom} from 'jotai';
import {useMemo} from 'react';

import type {ParsedLot} from '@/domain/lot';
import {computeReview} from '@/domain/lot/titleReview';
import {useOpenLot} from '@/hooks/useOpenLot';

import {reviewStateAtom} from './atoms';

export type TitleReview = ReturnType<typeof useTitleReview>;

/** Combines a parsed lot with the user's decisions. The open lot is not changed. */
export function useTitleReview(parsedLot: ParsedLot) {
  const {lot: openLot} = useOpenLot();
  const [state, setState] = useAtom(reviewStateAtom);

  return useMemo(() => {
    const review = computeReview(openLot, parsedLot, state);
    const areaWarning = parsedLot.warnings.find(
      ({kind}) => kind === 'doubtfulArea' || kind === 'unreadArea',
    );
    return {
      parsedLot,
      openLot,
      state,
      setState,
      ...review,
      flaggedRows: review.rows.filter(({status}) => status === 'flagged'),
      areaWarning,
      isAreaFlagged:
        areaWarning !== undefined && state.declaredArea === undefined,
    };
  }, [openLot, parsedLot, state, setState]);
}
