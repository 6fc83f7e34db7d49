import {useAtom} from 'jotai';
import {View} from 'react-native';

import {angleFormatAtom, decimalsAtom} from '@/atoms/settingsAtoms';
import {Card} from '@/components/Card';
import {AngleFormatControl} from '@/components/CoordinateFields';
import {RowGroup} from '@/components/RowGroup';
import {SectionHeader} from '@/components/SectionHeader';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Text} from '@/components/Text';
import {ValueRow} from '@/components/ValueRow';
import {formatLatitude, formatLength} from '@/domain/geodesy';

import {SettingRow} from './SettingRow';

const DECIMALS_SEGMENTS = [0, 1, 2, 3, 4].map(value => ({
  value,
  label: String(value),
}));

const EXAMPLE_POSITION = {latitude: 14.582638889, easting: 497_822.5064};

export function DisplaySection() {
  const [angleFormat, setAngleFormat] = useAtom(angleFormatAtom);
  const [decimals, setDecimals] = useAtom(decimalsAtom);

  return (
    <View>
      <SectionHeader title="Coordinates" />
      <View className="gap-2">
        <SettingRow label="Angle format">
          <AngleFormatControl
            label="Angle format"
            value={angleFormat}
            onChange={setAngleFormat}
            className="self-stretch"
          />
        </SettingRow>
        <SettingRow label="Decimals">
          <SegmentedControl
            label="Decimals"
            segments={DECIMALS_SEGMENTS}
            value={decimals}
            onChange={setDecimals}
          />
        </SettingRow>
        <Card className="mt-1 pb-1 pt-3">
          <Text variant="caption">Example</Text>
          <RowGroup>
            <ValueRow
              label="Latitude"
              value={formatLatitude(EXAMPLE_POSITION.latitude, angleFormat)}
            />
            <ValueRow
              label="Easting"
              value={formatLength(EXAMPLE_POSITION.easting, decimals)}
            />
          </RowGroup>
        </Card>
      </View>
    </View>
  );
}
