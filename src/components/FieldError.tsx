import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}: {message: string}) {
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={14} />
      </View>
      <Text variant="caption" className="flex-1 text-danger">
        {message}
      </Text>
    </View>
  );
}
