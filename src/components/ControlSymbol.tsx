import Svg, {Circle, Path} from 'react-native-svg';

import {CONTROL_SYMBOL} from '@/constants/controlSymbol';
import type {ColorName} from '@/constants/tokens';
import {useColors} from '@/hooks/useTheme';

export function ControlSymbol({
  size = 22,
  color = 'primary',
}: {
  size?: number;
  color?: ColorName;
}) {
  const colors = useColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={CONTROL_SYMBOL.trianglePath}
        fill="none"
        stroke={colors[color]}
        strokeWidth={CONTROL_SYMBOL.strokeWidth}
        strokeLinejoin="round"
      />
      <Circle {...CONTROL_SYMBOL.dot} fill={colors[color]} />
    </Svg>
  );
}
