import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {v4 as createUuid} from 'uuid';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import type {ControlPoint} from '@/domain/dataset';
import {formatPointText} from '@/domain/search';

import {useCopyText} from './useCopyText';

export function usePointActions(point: ControlPoint) {
  const navigation = useNavigation();
  const angleFormat = useAtomValue(angleFormatAtom);
  const copyText = useCopyText();

  function openTab(screen: 'Map' | 'Converter') {
    navigation.navigate(
      'Tabs',
      {screen, params: {pointId: point.id}},
      {pop: true},
    );
  }

  return {
    copyCoordinates: () =>
      copyText(formatPointText(point, angleFormat), 'Coordinates copied'),
    sendToConverter: () => openTab('Converter'),
    centreOnMap: () => openTab('Map'),
    plotLot: () =>
      navigation.navigate('LotEditor', {
        lotId: createUuid(),
        tiePointId: point.id,
      }),
  };
}
