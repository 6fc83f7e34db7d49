import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {Icon} from '../Icon';
import {Text} from '../Text';

export function PointRowWarning({text}: {text: string}) {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="warning" size={14} />
      </View>
      <Text
        variant="caption"
        numberOfLines={2}
        className="flex-1 font-sans-semibold text-warning">
        {text}
      </Text>
    </View>
  );
}
