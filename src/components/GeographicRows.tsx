import {useAtomValue} from 'jotai';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import {
  type GeographicPosition,
  formatLatitude,
  formatLongitude,
} from '@/domain/geodesy';

import {RowGroup} from './RowGroup';
import {ValueRow} from './ValueRow';

/** Latitude and longitude, in the angle format of Settings. */
export function GeographicRows({position}: {position: GeographicPosition}) {
  const angleFormat = useAtomValue(angleFormatAtom);
  return (
    <RowGroup>
      <ValueRow
        label="Latitude"
        value={formatLatitude(position.latitude, angleFormat)}
      />
      <ValueRow
        label="Longitude"
        value={formatLongitude(position.longitude, angleFormat)}
      />
    </RowGroup>
  );
}
