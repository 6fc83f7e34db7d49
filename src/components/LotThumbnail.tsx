import Pentagon from 'lucide-react-native/icons/pentagon';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {type LotShape, formatThumbnailPath} from '@/domain/lot/plot';
import {useColors} from '@/hooks/useTheme';

import {Icon} from './Icon';

interface LotThumbnailProps {
  computation: LotShape;
  size?: number;
}

/** Decorative: the row beside it states the area and the verdict. */
export function LotThumbnail({computation, size = 76}: LotThumbnailProps) {
  const colors = useColors();
  const path = useMemo(
    () => formatThumbnailPath(computation, size),
    [computation, size],
  );

  return (
    <View
      aria-hidden
      style={{width: size, height: size}}
      className="items-center justify-center rounded-control bg-muted">
      {path ? (
        <Svg width={size} height={size}>
          <Path
            d={path}
            fill={computation.verdict === null ? 'none' : colors.accent}
            fillOpacity={0.1}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon icon={Pentagon} color="map-outline" size={size / 2.5} />
      )}
    </View>
  );
}
