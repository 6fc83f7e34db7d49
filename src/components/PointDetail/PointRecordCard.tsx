import {useAtomValue} from 'jotai';

import {decimalsAtom} from '@/atoms/settingsAtoms';
import type {ControlPoint} from '@/domain/dataset';
import {formatLength} from '@/domain/geodesy';

import {Card} from '../Card';
import {RowGroup} from '../RowGroup';
import {SectionHeader} from '../SectionHeader';
import {ValueRow} from '../ValueRow';

export function PointRecordCard({point}: {point: ControlPoint}) {
  const decimals = useAtomValue(decimalsAtom);
  const valuesByLabel = {
    'Order / class': point.order ?? 'Not recorded',
    'Survey number': point.surveyNumber ?? 'Not recorded',
    Barangay: point.barangay,
    Municipality: point.municipality,
    Province: point.province,
    'Dataset version': point.datasetVersion,
    'Imported from': point.importedFileName,
  };

  return (
    <Card className="py-1">
      <SectionHeader title="Record" />
      <RowGroup>
        {point.elevation !== null && (
          <ValueRow
            label="Elevation"
            value={formatLength(point.elevation, decimals)}
          />
        )}
        {Object.entries(valuesByLabel).map(
          ([label, value]) =>
            value !== null && (
              <ValueRow key={label} label={label} value={value} isText />
            ),
        )}
      </RowGroup>
    </Card>
  );
}
