import CloudOff from 'lucide-react-native/icons/cloud-off';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {SHADOWS} from '@/constants/tokens';

export function OfflineBanner() {
  return (
    <View
      role="status"
      style={SHADOWS.floating}
      className="min-h-10 shrink flex-row items-center gap-2 self-start rounded-sheet bg-foreground px-3.5 py-1.5">
      <Icon icon={CloudOff} color="surface" size={18} />
      <Text variant="label" className="shrink text-caption text-surface">
        Offline. Using the built-in map
      </Text>
    </View>
  );
}
