import {View} from 'react-native';
import Svg, {Circle, Polygon} from 'react-native-svg';

import type {Size} from '@/domain/lot/plot';
import {useColors} from '@/hooks/useTheme';

import {Text} from '../Text';

const CORNERS = [
  [46, 74],
  [8, 26],
  [96, 7],
  [110, 66],
];
const MIN_HEIGHT_FOR_DRAWING = 170;

export function EmptyPlot({size}: {size: Size}) {
  const colors = useColors();

  return (
    <View className="absolute inset-0 items-center justify-center gap-3 px-8">
      {size.height >= MIN_HEIGHT_FOR_DRAWING && (
        <Svg aria-hidden width={118} height={82}>
          <Polygon
            points={CORNERS.join(' ')}
            fill={colors.accent}
            fillOpacity={0.06}
            stroke={colors['map-outline']}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
          {CORNERS.map(([x, y]) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={5}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
        </Svg>
      )}
      <Text className="text-center text-secondary">
        The lot is drawn here as you enter it
      </Text>
    </View>
  );
}
