import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {ColorName} from '@/constants/tokens';
import {useColors} from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
