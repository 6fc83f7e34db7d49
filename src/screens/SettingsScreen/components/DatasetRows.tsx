import {RowGroup} from '@/components/RowGroup';
import {Text} from '@/components/Text';
import {ValueRow} from '@/components/ValueRow';
import type {DatasetMeta} from '@/database/datasetRepository';
import {formatCount} from '@/domain/search';
import {formatDate} from '@/utils/formatDate';

const DELIVERY_LABELS = {bundled: 'with the app', downloaded: 'by update'};

export function DatasetRows({meta}: {meta: DatasetMeta}) {
  return (
    <RowGroup>
      <ValueRow isText label="Version" value={meta.version} />
      <ValueRow
        isText
        label="Control points"
        value={formatCount(meta.pointCount)}
      />
      <ValueRow
        isText
        label="Installed"
        value={`${formatDate(meta.installedAt)}, ${DELIVERY_LABELS[meta.source]}`}
      />
      <Text variant="caption" className="pb-1 pt-3">
        Source: {meta.attribution}
      </Text>
    </RowGroup>
  );
}
