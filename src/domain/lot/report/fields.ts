import {formatNumber, formatZoneNumeral} from '@/domain/geodesy';

import {
  BEARING_BASIS_LABELS,
  VERDICT_LABELS,
  formatClosureRatio,
} from '../traverse';
import type {LotComputation} from '../types';
import type {LotReport, ReportField} from './types';

export const NOT_SET = 'Not set';

function createQuantityField(
  label: string,
  value: number,
  decimalCount: number,
  unit: ReportField['unit'],
): ReportField {
  return {label, value: formatNumber(value, decimalCount), unit};
}

function listResultFields(computation: LotComputation): ReportField[] {
  const {area, areaComparison, isAreaUnreliable, misclosure, perimeter} =
    computation;
  const verdict = computation.verdict ?? 'notChecked';
  const fields: ReportField[] = [
    {label: 'Closure', value: VERDICT_LABELS[verdict]},
  ];
  if (verdict !== 'notChecked') {
    fields.push(createQuantityField('Misclosure', misclosure, 3, 'm'), {
      label: 'Closure ratio',
      value: formatClosureRatio(computation),
    });
  }
  fields.push(createQuantityField('Perimeter', perimeter, 2, 'm'));
  if (area !== null) {
    const label = isAreaUnreliable
      ? 'Computed area (unreliable)'
      : 'Computed area';
    fields.push(createQuantityField(label, area, 2, 'm²'));
  }
  if (areaComparison) {
    fields.push(
      createQuantityField(
        'Declared area',
        areaComparison.declaredArea,
        2,
        'm²',
      ),
      createQuantityField('Difference', areaComparison.difference, 2, 'm²'),
    );
  }
  return fields;
}

export function listFields({
  name,
  tiePoint,
  tiePointText,
  bearingBasis,
  computation,
}: Pick<
  LotReport,
  'name' | 'tiePoint' | 'tiePointText' | 'bearingBasis' | 'computation'
>): ReportField[] {
  return [
    {label: 'Lot name', value: name},
    {label: 'Tie point', value: tiePointText ?? NOT_SET},
    ...(tiePoint
      ? [
          createQuantityField('Tie point easting', tiePoint.easting, 3, 'm'),
          createQuantityField('Tie point northing', tiePoint.northing, 3, 'm'),
        ]
      : []),
    {label: 'Datum', value: tiePoint?.datum ?? NOT_SET},
    {
      label: 'Zone',
      value: tiePoint ? formatZoneNumeral(tiePoint.zone) : NOT_SET,
    },
    {label: 'Bearing basis', value: BEARING_BASIS_LABELS[bearingBasis]},
    ...listResultFields(computation),
  ];
}

/** Returns a line for each field, with its label padded to `labelWidth`, then one for each note. */
export function formatSummaryLines(
  {fields, notes}: LotReport,
  labelWidth = 0,
): string[] {
  return [
    ...fields.map(({label, value, unit}) =>
      [`${label}:`.padEnd(labelWidth), value, unit].filter(Boolean).join(' '),
    ),
    ...notes.map(({text}) => `Note: ${text}`),
  ];
}
