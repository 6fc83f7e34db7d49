import {useState} from 'react';

import {useLocationFix} from '@/hooks/useLocationFix';

export type SortOrder = 'relevance' | 'distance';

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  relevance: 'Best match',
  distance: 'Nearest first',
};

/** The order is by distance only once a fix has arrived. `fix` is null in any other case. */
export function useSortOrder() {
  const location = useLocationFix();
  const [isDistanceRequested, setIsDistanceRequested] = useState(false);
  const fix = isDistanceRequested ? location.fix : null;
  const order: SortOrder = fix ? 'distance' : 'relevance';

  return {
    order,
    fix,
    isDistanceRequested,
    isLocating: isDistanceRequested && location.isLocating,
    requestOrder: (requestedOrder: SortOrder) => {
      setIsDistanceRequested(requestedOrder === 'distance');
      if (requestedOrder === 'distance' && !location.isLocating) {
        void location.requestFix();
      }
    },
  };
}
