import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {
  AngleFormatControl,
  ZoneWarningNotice,
} from '@/components/CoordinateFields';
import {PointOriginBadge} from '@/components/PointOriginBadge';
import {Text} from '@/components/Text';
import type {Conversion} from '@/domain/converter';
import type {PointOrigin} from '@/domain/dataset';
import {
  type AngleFormat,
  formatCoordinateText,
  formatZone,
} from '@/domain/geodesy';
import {SAMPLE_POINT_WARNING} from '@/domain/search';
import {useCopyText} from '@/hooks/useCopyText';

import {ConversionRows} from './ConversionRows';

interface ConversionCardProps {
  conversion: Conversion;
  origin: PointOrigin | undefined;
  angleFormat: AngleFormat;
  onChangeAngleFormat: (format: AngleFormat) => void;
  onSwap: () => void;
}

export function ConversionCard({
  conversion,
  origin,
  angleFormat,
  onChangeAngleFormat,
  onSwap,
}: ConversionCardProps) {
  const copyText = useCopyText();
  const {datum, zone, geographic, isApproximate, zoneWarning} = conversion;

  function copyResult() {
    const text = formatCoordinateText(conversion, angleFormat);
    copyText(
      origin === 'sample' ? `${SAMPLE_POINT_WARNING}\n${text}` : text,
      'Result copied',
    );
  }

  return (
    <Card testID="conversion" aria-live="polite" className="pb-1.5 pt-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2">
          <Text variant="headline" role="heading" className="max-w-full">
            {datum} {geographic ? 'position' : 'grid'}
          </Text>
          {zone && <Badge label={formatZone(zone)} tone="primary" />}
          {isApproximate && (
            <Badge label="Approximate" tone="warning" icon={CircleAlert} />
          )}
          {origin && <PointOriginBadge origin={origin} />}
        </View>
        <Button
          variant="text"
          icon={Copy}
          label="Copy all"
          onPress={copyResult}
        />
      </View>
      <ZoneWarningNotice warning={zoneWarning} />
      <ConversionRows conversion={conversion} angleFormat={angleFormat} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1.5">
        <Button
          variant="text"
          icon={ArrowUpDown}
          label="Use as input"
          onPress={onSwap}
        />
        {geographic && (
          <AngleFormatControl
            label="Result format"
            value={angleFormat}
            onChange={onChangeAngleFormat}
          />
        )}
      </View>
    </Card>
  );
}
