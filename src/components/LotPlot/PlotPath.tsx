import {memo} from 'react';
import {Path} from 'react-native-svg';

import type {Colors} from '@/constants/tokens';
import type {PlotLayer} from '@/domain/lot/plot';

import {SCREEN_THEME} from './screenTheme';

interface PlotPathProps {
  layer: PlotLayer;
  data: string;
  colors: Colors;
}

export const PlotPath = memo(function PlotPath({
  layer,
  data,
  colors,
}: PlotPathProps) {
  const {fill, fillOpacity, stroke, strokeWidth, dashes} =
    SCREEN_THEME.layers[layer];
  return (
    <Path
      testID={`plot:${layer}`}
      d={data}
      fill={fill ? colors[fill] : 'none'}
      fillOpacity={fillOpacity}
      stroke={stroke && colors[stroke]}
      strokeWidth={strokeWidth}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
