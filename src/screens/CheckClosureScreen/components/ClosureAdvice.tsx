import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '@/components/Button';

import type {ExplanationText} from '../closureText';
import {Explanation} from './Explanation';

/** For a lot with no change to propose. */
export function ClosureAdvice(explanation: ExplanationText) {
  const navigation = useNavigation();
  return (
    <View className="grow justify-between gap-1">
      <Explanation {...explanation} />
      <Button label="Back to the lot" onPress={() => navigation.goBack()} />
    </View>
  );
}
