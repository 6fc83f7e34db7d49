import {getZoneWarning, unprojectGridPosition} from '@/domain/geodesy';
import type {TiePoint} from '@/domain/lot';

import {Card} from './Card';
import {ZoneWarningNotice} from './CoordinateFields';
import {Notice} from './Notice';
import {PointBadges} from './PointBadges';
import {PointCoordinateRows} from './PointCoordinateRows';
import {Text} from './Text';

interface TypedTiePointCardProps {
  tiePoint: TiePoint;
  isFromWgs84: boolean;
}

/** The tie point that the lot will get, on the grid and geographic. */
export function TypedTiePointCard({
  tiePoint,
  isFromWgs84,
}: TypedTiePointCardProps) {
  const geographic = unprojectGridPosition(tiePoint, tiePoint.zone);

  return (
    <Card className="gap-2 pb-1">
      <Text variant="headline" role="heading">
        {tiePoint.name}
      </Text>
      <PointBadges
        point={{...tiePoint, origin: tiePoint.isSample ? 'sample' : 'dataset'}}
      />
      {isFromWgs84 && (
        <Notice
          tone="neutral"
          title="Transformed from WGS84 to PRS92"
          message="This assumes a point near sea level. Each 1,000 m of height moves it by about 4 cm."
        />
      )}
      <ZoneWarningNotice
        warning={getZoneWarning(geographic.longitude, tiePoint.zone)}
      />
      <PointCoordinateRows point={{...tiePoint, ...geographic}} />
    </Card>
  );
}
