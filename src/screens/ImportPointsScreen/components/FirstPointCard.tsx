import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import {Card} from '@/components/Card';
import {PointCoordinateRows} from '@/components/PointCoordinateRows';
import {RowGroup} from '@/components/RowGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {ValueRow} from '@/components/ValueRow';
import type {PointRecord} from '@/domain/dataset';
import {formatLength, formatZone} from '@/domain/geodesy';
import {formatPointPlace} from '@/domain/search';

/** Lets the user confirm that the columns were understood. */
export function FirstPointCard({point}: {point: PointRecord}) {
  const decimals = useAtomValue(decimalsAtom);
  return (
    <View className="w-full max-w-[600px] self-center px-5 pb-3 pt-2">
      <SectionHeader title="First point, as read" />
      <Card className="pb-1">
        <Text variant="headline">{point.monumentId}</Text>
        <Text variant="caption" className="pb-1">
          {[point.surveyNumber, formatPointPlace(point)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <RowGroup>
          <ValueRow
            label="Datum and zone"
            value={`${point.datum} · ${formatZone(point.zone)}`}
            isText
          />
          <PointCoordinateRows point={point} />
          {point.elevation !== null && (
            <ValueRow
              label="Elevation"
              value={formatLength(point.elevation, decimals)}
            />
          )}
        </RowGroup>
      </Card>
      <Text variant="caption" className="pt-2">
        Compare both pairs with the certificate. WGS84 or UTM values that the
        file does not label are read as {point.datum} and PTM, and land about
        200{'\u00A0'}m or more from the monument.
      </Text>
    </View>
  );
}
