import {memo} from 'react';
import {Text} from 'react-native-svg';

import {FONT_FAMILIES} from '@/constants/tokens';

interface PlotTextProps {
  text: string;
  /** The middle of the baseline. */
  x: number;
  y: number;
  angleDeg: number;
  fontSize: number;
  color: string;
}

export const PlotText = memo(function PlotText({
  text,
  x,
  y,
  angleDeg,
  fontSize,
  color,
}: PlotTextProps) {
  return (
    <Text
      x={x}
      y={y}
      transform={angleDeg === 0 ? undefined : `rotate(${angleDeg} ${x} ${y})`}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES['sans-semibold']}
      fontSize={fontSize}
      fill={color}>
      {text}
    </Text>
  );
});
