import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';

import {LotPlot} from '@/components/LotPlot';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {type Segment, SegmentedControl} from '@/components/SegmentedControl';
import {SplitView} from '@/components/SplitView';
import {formatLotName} from '@/domain/lot';
import {useOpenLot} from '@/hooks/useOpenLot';

import {CornerStation} from './components/CornerStation';
import {FixStation} from './components/FixStation';
import {StakeOutNotes} from './components/StakeOutNotes';
import {StakeOutRow} from './components/StakeOutRow';
import {TiePointStation} from './components/TiePointStation';
import {type StationKind, useStakeOut} from './useStakeOut';

const STATION_SEGMENTS: Segment<StationKind>[] = [
  {value: 'tiePoint', label: 'Tie point'},
  {value: 'corner', label: 'Corner'},
  {value: 'fix', label: 'From my position'},
];

export function StakeOutScreen() {
  const {lot, computation} = useOpenLot();
  const {
    stationKind,
    selectStationKind,
    cornerText,
    setCornerText,
    lines,
    fixAccuracy,
  } = useStakeOut(lot, computation);

  const header = (
    <View className="gap-3 px-5 pb-3 pt-1">
      <SegmentedControl
        label="Station"
        segments={STATION_SEGMENTS}
        value={stationKind}
        onChange={selectStationKind}
      />
      {stationKind === 'tiePoint' && <TiePointStation lot={lot} />}
      {stationKind === 'corner' && (
        <CornerStation
          text={cornerText}
          cornerCount={computation.corners.length}
          onChangeText={setCornerText}
        />
      )}
      {stationKind === 'fix' && <FixStation lot={lot} />}
      {lines.length > 0 && (
        <StakeOutNotes
          lot={lot}
          computation={computation}
          isFromFix={stationKind === 'fix'}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout>
      <ScreenHeader title="Stake-out" subtitle={formatLotName(lot)} />
      <SplitView
        primary={
          <FlashList
            data={lines}
            keyExtractor={({target}) => String(target)}
            renderItem={({item}) => (
              <StakeOutRow line={item} fixAccuracy={fixAccuracy} />
            )}
            ListHeaderComponent={header}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{disabled: true}}
          />
        }
        secondary={
          <LotPlot
            computation={computation}
            tiePointName={lot.tiePoint?.name}
          />
        }
      />
    </ScreenLayout>
  );
}
