import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {ScrollView} from 'react-native';

import {Button} from '../Button';
import {Icon} from '../Icon';
import {Text} from '../Text';

/** More compact than `EmptyState`, because it takes the place of the plot. */
export function UnlocatedLot({hasTiePoint}: {hasTiePoint: boolean}) {
  const navigation = useNavigation();

  return (
    <ScrollView
      className="bg-muted"
      contentContainerClassName="grow items-center justify-center gap-1 px-5 py-3">
      <Icon icon={MapPinOff} color="secondary" size={28} />
      <Text variant="headline" role="heading" className="text-center">
        Not on the map yet
      </Text>
      <Text variant="caption" className="text-center">
        {hasTiePoint
          ? 'Enter the tie line, from the monument to corner 1.'
          : 'The lot needs a tie point to place it on the ground.'}
      </Text>
      {!hasTiePoint && (
        <Button
          variant="text"
          label="Choose a tie point"
          onPress={() => navigation.navigate('TiePoint')}
        />
      )}
    </ScrollView>
  );
}
