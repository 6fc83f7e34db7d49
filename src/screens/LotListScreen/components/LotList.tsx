import {useState} from 'react';
import {FlatList} from 'react-native';

import {Separator} from '@/components/Separator';
import {SplitView} from '@/components/SplitView';
import {useIsTablet} from '@/hooks/useIsTablet';

import type {LotEntry} from '../lotEntries';
import type {LotActions} from '../useLotActions';
import {LotPreview} from './LotPreview';
import {LotRow} from './LotRow';

interface LotListProps {
  entries: LotEntry[];
  actions: LotActions;
}

/** A tap opens a lot on a phone, and previews it beside the list on a tablet. */
export function LotList({entries, actions}: LotListProps) {
  const isTablet = useIsTablet();
  const [selectedLotId, setSelectedLotId] = useState<string | null>(null);
  const selectedEntry =
    entries.find(({lot}) => lot.id === selectedLotId) ?? entries[0];

  return (
    <>
      {isTablet && <Separator />}
      <SplitView
        primary={
          <FlatList
            data={entries}
            keyExtractor={({lot}) => lot.id}
            windowSize={5}
            renderItem={({item}) => (
              <LotRow
                entry={item}
                actions={actions}
                isSelected={isTablet && item === selectedEntry}
                onPress={isTablet ? setSelectedLotId : actions.openLot}
              />
            )}
          />
        }
        secondary={
          selectedEntry && (
            <LotPreview
              key={selectedEntry.lot.id}
              entry={selectedEntry}
              actions={actions}
            />
          )
        }
      />
    </>
  );
}
