import {skipToken, useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';

import {
  type PointDefaults,
  type PointTable,
  readPoints,
} from '@/domain/dataset/csv';

/** Checks the rows of `table` without storing them. Null `defaults` postpones that. */
export function usePointReview(
  table: PointTable,
  defaults: PointDefaults | null,
) {
  // `table` is constant for a component instance and too large for a query key.
  const instanceId = useId();
  const [completedCount, setCompletedCount] = useState(0);

  const {data: result} = useQuery({
    queryKey: ['pointReview', instanceId, defaults],
    queryFn: defaults
      ? ({signal}) =>
          readPoints(table, defaults, async count => {
            setCompletedCount(count);
            await new Promise<void>(resolve => setTimeout(resolve, 0));
            if (signal.aborted) {
              throw new Error('The row check was aborted');
            }
          })
      : skipToken,
    gcTime: 0,
    // Invalid rows are part of the result, so an error here is a defect.
    throwOnError: true,
  });
  return {result, progress: {completedCount, totalCount: table.rows.length}};
}
