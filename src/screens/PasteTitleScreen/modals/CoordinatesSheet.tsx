import {useState} from 'react';

import {Button} from '@/components/Button';
import {FieldError} from '@/components/FieldError';
import {SegmentedField} from '@/components/SegmentedField';
import {Text} from '@/components/Text';
import {TypedTiePointCard} from '@/components/TypedTiePointCard';
import {
  type CoordinateSet,
  DATUMS,
  ZONES,
  formatZoneNumeral,
} from '@/domain/geodesy';
import type {TiePoint} from '@/domain/lot';
import {createStatedTiePoint} from '@/domain/lot/titleReview';
import {BottomSheet} from '@/modals/BottomSheet';

interface CoordinatesSheetProps {
  pointText: string | null;
  coordinates: CoordinateSet;
  isVisible: boolean;
  onConfirm: (tiePoint: TiePoint) => void;
  onClose: () => void;
}

/** Asks for the datum and the zone unless the text states them. */
export function CoordinatesSheet({
  pointText,
  coordinates,
  isVisible,
  onConfirm,
  onClose,
}: CoordinatesSheetProps) {
  const [datum, setDatum] = useState(coordinates.datum ?? null);
  const [zone, setZone] = useState(coordinates.zone ?? null);
  const result =
    datum &&
    zone &&
    createStatedTiePoint(pointText, {...coordinates, datum, zone});
  const tiePoint = result && 'value' in result ? result.value : null;
  const unstated = [
    !coordinates.datum && 'datum',
    !coordinates.zone && 'zone',
  ].filter(Boolean);
  const datums = DATUMS.filter(value => value !== 'WGS84' || !coordinates.grid);

  function confirmTiePoint() {
    if (tiePoint) {
      onConfirm(tiePoint);
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Coordinates in the text"
      onClose={onClose}
      footer={
        <Button
          label="Use as tie point"
          isDisabled={!tiePoint}
          onPress={confirmTiePoint}
          className="flex-1"
        />
      }>
      {unstated.length > 0 && (
        <Text className="text-secondary">
          The text states no {unstated.join(' or ')}. Choose what the survey
          plan shows.
        </Text>
      )}
      {!coordinates.datum && (
        <SegmentedField
          label="Datum"
          segments={datums.map(value => ({value, label: value}))}
          value={datum}
          onChange={setDatum}
        />
      )}
      {!coordinates.zone && (
        <SegmentedField
          label="Zone"
          segments={ZONES.map(value => ({
            value,
            label: formatZoneNumeral(value),
          }))}
          value={zone}
          onChange={setZone}
        />
      )}
      {result && 'error' in result && <FieldError message={result.error} />}
      {tiePoint && (
        <TypedTiePointCard
          tiePoint={tiePoint}
          isFromWgs84={datum === 'WGS84'}
        />
      )}
    </BottomSheet>
  );
}
