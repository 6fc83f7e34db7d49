import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {IconButton} from '@/components/IconButton';

import {useIsShortWindow} from '../useIsShortWindow';

interface MapCardProps {
  header: ReactNode;
  /** Stays in view under the content, except in a short window, where it scrolls with it. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The content of the card over the map. It is not modal: the map stays usable beside it. */
export function MapCard({header, footer, onClose, children}: MapCardProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View testID="map-card" onAccessibilityEscape={onClose} className="shrink">
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-2 px-5 pb-1 pt-4">
        <View className="flex-row">
          <View className="flex-1">{header}</View>
          <IconButton
            icon={X}
            label="Close"
            onPress={onClose}
            className="-mr-3 -mt-1"
          />
        </View>
        {children}
        {isShortWindow && <View className="-mx-5">{footer}</View>}
      </ScrollView>
      {!isShortWindow && footer}
    </View>
  );
}
