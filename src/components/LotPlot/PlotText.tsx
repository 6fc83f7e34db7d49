import {memo} from 'react';
import {Platform} from 'react-native';
import {Text} from 'react-native-svg';

import {FONT_FAMILIES} from '@/constants/tokens';

/** Without a weight, iOS substitutes the Regular face. With one, Android falls back to the system font. */
const FONT_WEIGHT = Platform.select({ios: '600'});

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
      fontWeight={FONT_WEIGHT}
      fontSize={fontSize}
      fill={color}>
      {text}
    </Text>
  );
});
