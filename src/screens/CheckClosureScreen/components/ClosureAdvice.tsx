import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import type {LotComputation} from '@/domain/lot/types';

import {explainClosedLot} from '../closureText';
import {Explanation} from './Explanation';

/** For a lot with no misclosure to explain. */
export function ClosureAdvice({computation}: {computation: LotComputation}) {
  const navigation = useNavigation();
  return (
    <View className="grow justify-between gap-1">
      <Explanation {...explainClosedLot(computation)} />
      <Button label="Back to the lot" onPress={() => navigation.goBack()} />
    </View>
  );
}
