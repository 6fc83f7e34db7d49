import {View} from 'react-native';

import {Figure} from './Figure';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Sets words, not figures: the proportional font, wrapping when long. */
  isText?: boolean;
}

/** A figure that does not fit beside its label moves, whole, to the next line. */
export function ValueRow({label, value, isText = false}: ValueRowProps) {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2">
      <Text className="max-w-full text-secondary">{label}</Text>
      {isText ? (
        <Text testID={`value:${label}`} className="ml-auto max-w-full">
          {value}
        </Text>
      ) : (
        <Figure testID={`value:${label}`} className="ml-auto">
          {value}
        </Figure>
      )}
    </View>
  );
}
