import {memo} from 'react';
import Svg from 'react-native-svg';

import {
  PLOT_LAYERS,
  type PlotDrawing,
  type Size,
  getBaselinePoint,
} from '@/domain/lot/plot';
import {useColors} from '@/hooks/useTheme';

import {PlotPath} from './PlotPath';
import {PlotText} from './PlotText';
import {SCREEN_THEME} from './screenTheme';

interface PlotCanvasProps {
  drawing: PlotDrawing;
  size: Size;
}

export const PlotCanvas = memo(function PlotCanvas({
  drawing: {paths, labels},
  size,
}: PlotCanvasProps) {
  const colors = useColors();

  return (
    <Svg width={size.width} height={size.height} pointerEvents="none">
      {PLOT_LAYERS.map(layer => {
        const data = paths[layer];
        return data ? (
          <PlotPath key={layer} layer={layer} data={data} colors={colors} />
        ) : null;
      })}
      {labels.map((label, index) => (
        // Keyed by index, so that a redraw updates native nodes and does not create them.
        <PlotText
          key={index}
          text={label.text}
          {...getBaselinePoint(label)}
          angleDeg={label.angleDeg}
          fontSize={label.fontSize}
          color={colors[SCREEN_THEME.labelColors[label.role]]}
        />
      ))}
    </Svg>
  );
});
