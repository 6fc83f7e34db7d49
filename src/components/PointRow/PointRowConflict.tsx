import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import type {ControlPoint} from '@/domain/dataset';
import {formatLength} from '@/domain/geodesy';

import {Figure} from '../Figure';
import {PointRowWarning} from './PointRowWarning';

/** Conflicting records have equal names, so only their coordinates tell the rows apart. */
export function PointRowConflict({point}: {point: ControlPoint}) {
  const decimals = useAtomValue(decimalsAtom);
  return (
    <>
      <PointRowWarning
        text={`Conflicting record · ${point.datum.replace(' ', '\u00A0')}`}
      />
      <View className="flex-row flex-wrap gap-x-3">
        <Figure className="text-caption">{`E ${formatLength(point.easting, decimals)}`}</Figure>
        <Figure className="text-caption">{`N ${formatLength(point.northing, decimals)}`}</Figure>
      </View>
    </>
  );
}
