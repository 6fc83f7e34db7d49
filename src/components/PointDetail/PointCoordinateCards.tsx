import EqualApproximately from 'lucide-react-native/icons/equal-approximately';

import type {ControlPoint} from '@/domain/dataset';
import {formatZone} from '@/domain/geodesy';

import {Badge} from '../Badge';
import {Card} from '../Card';
import {GeographicRows} from '../GeographicRows';
import {PointCoordinateRows} from '../PointCoordinateRows';
import {SectionHeader} from '../SectionHeader';
import {Text} from '../Text';

export function PointCoordinateCards({point}: {point: ControlPoint}) {
  const isApproximate = point.datum === 'Luzon 1911';

  return (
    <>
      <Card
        role="group"
        aria-label={`${point.datum} coordinates`}
        className="py-1">
        <SectionHeader title={point.datum}>
          <Text className="text-secondary">PTM {formatZone(point.zone)}</Text>
        </SectionHeader>
        <PointCoordinateRows point={point} />
      </Card>
      <Card role="group" aria-label="WGS84 coordinates" className="py-1">
        <SectionHeader title="WGS84">
          {isApproximate && (
            <Badge
              label="Approximate"
              tone="warning"
              icon={EqualApproximately}
            />
          )}
        </SectionHeader>
        <GeographicRows position={point.wgs84} />
        <Text variant="caption" className="pb-3">
          For a GPS or an online map.
          {isApproximate &&
            ' Luzon 1911 has no exact conversion, so expect 2–20 m of error.'}
        </Text>
      </Card>
    </>
  );
}
