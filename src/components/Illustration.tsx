import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Circle, Path, Polygon, Rect} from 'react-native-svg';

import {useColors} from '@/hooks/useTheme';
import {mergeClasses} from '@/utils/mergeClasses';

import {ControlSymbol} from './ControlSymbol';
import {Icon} from './Icon';
import {TONE_STYLES, type Tone} from './tones';

const GRID_PATH =
  'M32 0v104M64 0v104M96 0v104M128 0v104M0 26h160M0 52h160M0 78h160';
const TIE_LINE_PATH = 'M36 76 72 66';
const CORNERS = [
  [72, 66],
  [60, 30],
  [112, 18],
  [128, 54],
];

/** A small survey plan, with `icon` in a medallion to say what the state is about. */
export function Illustration({icon, tone}: {icon: LucideIcon; tone: Tone}) {
  const colors = useColors();
  const {backgroundClass, color} = TONE_STYLES[tone];

  return (
    <View aria-hidden className="px-4 pb-4">
      <Svg width={160} height={104}>
        <Rect width={160} height={104} rx={16} fill={colors.muted} />
        <Path d={GRID_PATH} stroke={colors.border} />
        <Path
          d={TIE_LINE_PATH}
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
        <Polygon
          points={CORNERS.join(' ')}
          fill={colors.accent}
          fillOpacity={0.12}
          stroke={colors.accent}
          strokeWidth={2}
        />
        {CORNERS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={4}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <View className="absolute left-[30px] top-[66px]">
        <ControlSymbol />
      </View>
      <View
        className={mergeClasses(
          'absolute bottom-0 right-0 h-14 w-14 items-center justify-center rounded-full border-4 border-surface',
          backgroundClass,
        )}>
        <Icon icon={icon} color={color} size={24} />
      </View>
    </View>
  );
}
