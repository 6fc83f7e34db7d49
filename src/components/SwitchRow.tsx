import {Switch} from 'react-native';

import {COLORS} from '@/constants/tokens';
import {useColors} from '@/hooks/useTheme';

import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          thumbColor={COLORS.light.surface}
          trackColor={{false: colors['map-outline'], true: colors.primary}}
        />
      }
    />
  );
}
