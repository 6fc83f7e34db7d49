import {useAtomValue} from 'jotai';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import {
  type GeographicPosition,
  type GridPosition,
  formatLength,
} from '@/domain/geodesy';

import {GeographicRows} from './GeographicRows';
import {RowGroup} from './RowGroup';
import {ValueRow} from './ValueRow';

/** Easting, northing, latitude and longitude. The caller names the datum beside them. */
export function PointCoordinateRows({
  point,
}: {
  point: GridPosition & GeographicPosition;
}) {
  const decimals = useAtomValue(decimalsAtom);
  return (
    <RowGroup>
      <ValueRow label="Easting" value={formatLength(point.easting, decimals)} />
      <ValueRow
        label="Northing"
        value={formatLength(point.northing, decimals)}
      />
      <GeographicRows position={point} />
    </RowGroup>
  );
}
