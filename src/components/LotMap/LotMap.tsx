import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {View} from 'react-native';

import type {Lot, LotComputation} from '@/domain/lot';

import {Badge} from '../Badge';
import {IconButton} from '../IconButton';
import {MapView} from '../MapView';
import {UnlocatedLot} from './UnlocatedLot';
import {useLotScene} from './useLotScene';

const NO_INSETS = {top: 0, bottom: 0, left: 0};

interface LotMapProps {
  lot: Lot;
  computation: LotComputation;
}

/** The lot, its tie line and its monument on the map. Fills its parent. */
export function LotMap({lot, computation}: LotMapProps) {
  const [isMonumentFramed, setIsMonumentFramed] = useState(true);
  const scene = useLotScene(lot, computation, isMonumentFramed);
  if (!scene) {
    return <UnlocatedLot hasTiePoint={lot.tiePoint !== null} />;
  }

  return (
    <View className="flex-1">
      <MapView accessibilityLabel="Lot map" insets={NO_INSETS} {...scene} />
      <IconButton
        variant="floating"
        icon={isMonumentFramed ? ZoomIn : ZoomOut}
        label={isMonumentFramed ? 'Zoom to the lot' : 'Show the whole tie line'}
        onPress={() => setIsMonumentFramed(!isMonumentFramed)}
        className="absolute right-3 top-3"
      />
      {lot.tiePoint?.datum === 'Luzon 1911' && (
        <Badge
          tone="warning"
          icon={CircleAlert}
          label="Approximate position"
          className="absolute bottom-3 right-3"
        />
      )}
    </View>
  );
}
