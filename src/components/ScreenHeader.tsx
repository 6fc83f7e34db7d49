import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Actions, shown at the right. */
  children?: ReactNode;
}

/** The header of a stack screen, with its Back button. */
export function ScreenHeader({title, subtitle, children}: ScreenHeaderProps) {
  const navigation = useNavigation();

  return (
    <View className="min-h-[60px] flex-row items-center py-1 pl-1 pr-4">
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1 pr-1">
        {title ? (
          <Text variant="headline" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
