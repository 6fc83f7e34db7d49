import {View} from 'react-native';

import {Text} from '@/components/Text';
import type {RefusedRow} from '@/domain/dataset/csv';

export function RefusedRowItem({row}: {row: RefusedRow}) {
  return (
    <View accessible className="gap-0.5 px-5 py-2.5">
      <Text variant="label" numberOfLines={1}>
        {[`Line ${row.lineNumber}`, row.monumentId].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="caption">{row.reason}</Text>
    </View>
  );
}
