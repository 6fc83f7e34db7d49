import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import {FilterChipBar} from '@/components/FilterChipBar';
import {IconButton} from '@/components/IconButton';
import {LocationNotice} from '@/components/LocationNotice';
import {PointSearchField} from '@/components/PointSearchField';
import type {TabScreenProps} from '@/navigation/routes';

import {MapLayout} from './components/MapLayout';
import {NoMatchNotice} from './components/NoMatchNotice';
import {PointListCard} from './components/PointListCard';
import {PointMap} from './components/PointMap';
import {PointSummary} from './components/PointSummary';
import {useMapScreen} from './useMapScreen';

export function MapScreen(props: TabScreenProps<'Map'>) {
  const {filter, cameraMove, panel, fix, isLocating, ...actions} =
    useMapScreen(props);
  const cardProps = {
    onSelectPoint: actions.selectPoint,
    onClose: actions.closePanel,
  };
  const isSummary = panel?.kind === 'summary';

  return (
    <MapLayout
      renderMap={insets => (
        <PointMap
          filter={filter}
          cameraMove={cameraMove}
          insets={insets}
          selectedPointId={isSummary ? panel.pointId : undefined}
          fix={fix}
          onMessage={actions.handlePageMessage}
        />
      )}
      header={
        <>
          <PointSearchField isFloating className="mx-5" />
          <FilterChipBar isFloating />
          <NoMatchNotice filter={filter} />
          <LocationNotice isFloating className="mx-5 mt-1" />
        </>
      }
      card={
        isSummary ? (
          <PointSummary pointId={panel.pointId} {...cardProps} />
        ) : (
          panel && (
            <PointListCard
              panel={panel}
              filter={filter}
              fix={fix}
              {...cardProps}
            />
          )
        )
      }
      isCardTall={isSummary}
      locateButton={
        <IconButton
          variant="floating"
          icon={LocateFixed}
          label="Locate me"
          isLoading={isLocating}
          onPress={() => void actions.locateUser()}
        />
      }
    />
  );
}
