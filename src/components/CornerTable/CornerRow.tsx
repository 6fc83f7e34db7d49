import {useAtomValue} from 'jotai';
import Copy from 'lucide-react-native/icons/copy';
import {View} from 'react-native';

import {angleFormatAtom, decimalsAtom} from '@/atoms/settingsAtoms';
import {
  type GeographicPosition,
  type GridPosition,
  convertLocalToWgs84,
  formatLatitude,
  formatLength,
  formatLongitude,
  formatZone,
  unprojectGridPosition,
} from '@/domain/geodesy';
import type {TiePoint} from '@/domain/lot';

import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {CornerValue} from './CornerValue';

interface CornerRowProps {
  cornerNumber: number;
  grid: GridPosition;
  tiePoint: TiePoint;
  includesWgs84: boolean;
  onCopy: () => void;
}

export function CornerRow({
  cornerNumber,
  grid,
  tiePoint: {datum, zone},
  includesWgs84,
  onCopy,
}: CornerRowProps) {
  const angleFormat = useAtomValue(angleFormatAtom);
  const decimals = useAtomValue(decimalsAtom);
  const geographic = unprojectGridPosition(grid, zone);

  function renderGeographic({latitude, longitude}: GeographicPosition) {
    return (
      <>
        <CornerValue
          label="Latitude"
          value={formatLatitude(latitude, angleFormat)}
        />
        <CornerValue
          label="Longitude"
          value={formatLongitude(longitude, angleFormat)}
        />
      </>
    );
  }

  return (
    <View
      testID={`corner:${cornerNumber}`}
      className="mx-5 gap-0.5 border-t border-border pb-3">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-2">
          <Text variant="label">Corner {cornerNumber}</Text>
          <Text variant="caption">
            {datum} · {formatZone(zone)}
          </Text>
        </View>
        <IconButton
          icon={Copy}
          label={`Copy corner ${cornerNumber}`}
          onPress={onCopy}
          className="-mr-2.5"
        />
      </View>
      <CornerValue
        label="Easting"
        value={formatLength(grid.easting, decimals)}
      />
      <CornerValue
        label="Northing"
        value={formatLength(grid.northing, decimals)}
      />
      {renderGeographic(geographic)}
      {includesWgs84 && (
        <>
          <Text
            variant="caption"
            className="pt-2 font-sans-semibold text-primary">
            {datum === 'Luzon 1911' ? 'WGS84 (approximate)' : 'WGS84'}
          </Text>
          {renderGeographic(convertLocalToWgs84(geographic))}
        </>
      )}
    </View>
  );
}
