import {View} from 'react-native';

import {Text} from '@/components/Text';
import {mergeClasses} from '@/utils/mergeClasses';

interface ResultFigureProps {
  label: string;
  /** Shown in brackets after `label`. */
  qualifier?: string | null;
  isUnreliable?: boolean;
  value: string | null;
  unit: string;
  note?: string | null;
}

export function ResultFigure({
  label,
  qualifier,
  isUnreliable,
  value,
  unit,
  note,
}: ResultFigureProps) {
  return (
    <View accessible>
      <Text
        variant="caption"
        className={mergeClasses(isUnreliable && 'text-danger')}>
        {qualifier ? `${label} (${qualifier})` : label}
      </Text>
      <Text variant="title" testID={`result:${label}`}>
        {value ?? '–'}
        {value !== null && <Text variant="caption">{` ${unit}`}</Text>}
      </Text>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}
