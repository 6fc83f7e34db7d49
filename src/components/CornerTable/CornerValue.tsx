import {View} from 'react-native';

import {Figure} from '../Figure';
import {Text} from '../Text';

/** Half the height of a `ValueRow`, so that several corners fit on a phone. */
export function CornerValue({label, value}: {label: string; value: string}) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="caption">{label}</Text>
      <Figure className="ml-auto">{value}</Figure>
    </View>
  );
}
