import {useAtomValue} from 'jotai';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import {RowGroup} from '@/components/RowGroup';
import {ValueRow} from '@/components/ValueRow';
import type {Conversion} from '@/domain/converter';
import {
  type AngleFormat,
  formatConvergence,
  formatLatitude,
  formatLength,
  formatLongitude,
  formatPointScale,
} from '@/domain/geodesy';

interface ConversionRowsProps {
  conversion: Conversion;
  angleFormat: AngleFormat;
}

export function ConversionRows({
  conversion: {grid, geographic, height, factors},
  angleFormat,
}: ConversionRowsProps) {
  const decimals = useAtomValue(decimalsAtom);
  const valuesByLabel = {
    Easting: grid && formatLength(grid.easting, decimals),
    Northing: grid && formatLength(grid.northing, decimals),
    Latitude: geographic && formatLatitude(geographic.latitude, angleFormat),
    Longitude: geographic && formatLongitude(geographic.longitude, angleFormat),
    'Ellipsoidal height':
      height !== undefined && formatLength(height, decimals),
    Convergence: factors && formatConvergence(factors.convergenceDeg),
    'Point scale': factors && formatPointScale(factors.pointScale),
  };

  return (
    <RowGroup className="border-y border-border">
      {Object.entries(valuesByLabel).map(([label, value]) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
    </RowGroup>
  );
}
