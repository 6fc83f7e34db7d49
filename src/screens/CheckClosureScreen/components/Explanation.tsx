import {View} from 'react-native';

import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';

import type {ExplanationText} from '../closureText';

export function Explanation({title, message}: ExplanationText) {
  return (
    <View>
      <SectionHeader title={title} />
      {message ? <Text className="pb-3 text-secondary">{message}</Text> : null}
    </View>
  );
}
