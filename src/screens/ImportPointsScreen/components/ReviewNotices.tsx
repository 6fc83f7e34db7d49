import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import type {PointReadResult} from '@/domain/dataset/csv';
import {formatItemCount} from '@/domain/formatItemCount';
import {formatCount} from '@/domain/search';
import {useDatasetMeta} from '@/hooks/useDatasetMeta';

interface ReviewNoticesProps {
  result: PointReadResult;
  ignoredHeaders: string[];
}

export function ReviewNotices({result, ignoredHeaders}: ReviewNoticesProps) {
  const {data: datasetMeta} = useDatasetMeta();
  const pointCount = result.points.length;
  const refusedCount = result.refusedRows.length;
  const readText = `${formatItemCount(pointCount + refusedCount, 'row')} read`;

  return (
    <>
      {refusedCount === 0 ? (
        <Notice tone="success" title={`${readText}, none refused`} />
      ) : (
        <Notice
          tone={pointCount > 0 ? 'warning' : 'danger'}
          title={`${readText}, ${formatCount(refusedCount)} refused`}
          message={
            pointCount > 0
              ? 'You can import the rest now and the corrected file later. No point is added twice.'
              : 'Correct the rows below, then choose the file again.'
          }
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice
          tone="neutral"
          title="Columns not used"
          message={ignoredHeaders.join(', ')}
        />
      )}
      {datasetMeta?.isSample && pointCount > 0 && (
        <Text variant="caption">
          The sample points are hidden while you have points of your own.
        </Text>
      )}
    </>
  );
}
