import {View} from 'react-native';

import {PTM, WGS84_TO_PRS92} from '@/domain/geodesy/parameters';

import {RowGroup} from '../RowGroup';
import {SectionHeader} from '../SectionHeader';
import {Text} from '../Text';
import {ValueRow} from '../ValueRow';

const {translation, rotationArcSeconds, scalePpm} = WGS84_TO_PRS92;

const PARAMETERS = [
  {label: 'Translation X', value: translation.x, unit: ' m'},
  {label: 'Translation Y', value: translation.y, unit: ' m'},
  {label: 'Translation Z', value: translation.z, unit: ' m'},
  {label: 'Rotation X', value: rotationArcSeconds.x, unit: '″'},
  {label: 'Rotation Y', value: rotationArcSeconds.y, unit: '″'},
  {label: 'Rotation Z', value: rotationArcSeconds.z, unit: '″'},
  {label: 'Scale', value: scalePpm, unit: ' ppm'},
];

export function ParametersSection() {
  return (
    <View>
      <SectionHeader title="WGS84 to PRS92" />
      <RowGroup>
        {PARAMETERS.map(({label, value, unit}) => (
          <ValueRow
            key={label}
            label={label}
            value={`${value > 0 ? '+' : ''}${value}${unit}`}
          />
        ))}
      </RowGroup>
      <Text variant="caption" className="pt-1">
        Published by NAMRIA (namria.gov.ph/prs92), in the coordinate-frame
        convention. PRS92 to WGS84 is the exact inverse. Grid coordinates are
        Philippine Transverse Mercator on Clarke 1866, with a scale factor of{' '}
        {PTM.scaleFactor}.
      </Text>
    </View>
  );
}
