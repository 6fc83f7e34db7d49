import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo} from 'react';
import {ScrollView, View} from 'react-native';

import {ActionBar} from '@/components/ActionBar';
import {Button} from '@/components/Button';
import {ClosureBanner} from '@/components/ClosureBanner';
import {IconButton} from '@/components/IconButton';
import {LotPlot} from '@/components/LotPlot';
import {RowGroup} from '@/components/RowGroup';
import {Text} from '@/components/Text';
import {TiePointBadges} from '@/components/TiePointBadges';
import {ValueRow} from '@/components/ValueRow';
import {
  BEARING_BASIS_LABELS,
  computeLot,
  describeArea,
  formatLotName,
  formatPerimeter,
} from '@/domain/lot';

import {type LotEntry, formatEntryCaption} from '../lotEntries';
import type {LotActions} from '../useLotActions';

interface LotPreviewProps {
  entry: LotEntry;
  actions: LotActions;
}

export function LotPreview({entry, actions}: LotPreviewProps) {
  const {lot, isSaved} = entry;
  const computation = useMemo(() => computeLot(lot), [lot]);

  return (
    <View testID="lot-preview" className="flex-1">
      <ScrollView contentContainerClassName="grow gap-4 px-5 pb-2 pt-4">
        <View className="gap-1">
          <Text variant="title" role="heading">
            {formatLotName(lot)}
          </Text>
          <Text variant="caption">{formatEntryCaption(entry)}</Text>
          <TiePointBadges tiePoint={lot.tiePoint} />
        </View>
        <View className="min-h-36 flex-1 overflow-hidden rounded-card">
          <LotPlot
            computation={computation}
            tiePointName={lot.tiePoint?.name}
          />
        </View>
        <ClosureBanner computation={computation} />
        <RowGroup>
          <ValueRow
            label="Area"
            value={describeArea(computation) ?? 'Needs three courses'}
            isText
          />
          <ValueRow
            label="Perimeter"
            value={formatPerimeter(computation.perimeter)}
            isText
          />
          <ValueRow
            label="Bearing basis"
            value={BEARING_BASIS_LABELS[lot.bearingBasis]}
            isText
          />
        </RowGroup>
      </ScrollView>
      <ActionBar>
        <Button
          label="Open lot"
          icon={Pencil}
          onPress={() => actions.openLot(lot.id)}
          className="flex-1"
        />
        {isSaved && (
          <>
            <IconButton
              icon={Copy}
              label="Duplicate lot"
              variant="tonal"
              onPress={() => actions.duplicateLot(lot.id)}
            />
            <IconButton
              icon={Trash}
              label="Delete this lot"
              variant="tonal"
              onPress={() => actions.openSheet('delete', entry)}
            />
          </>
        )}
      </ActionBar>
    </View>
  );
}
