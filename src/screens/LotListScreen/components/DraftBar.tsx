import PencilLine from 'lucide-react-native/icons/pencil-line';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';

import type {LotEntry} from '../lotEntries';
import type {LotActions} from '../useLotActions';

interface DraftBarProps {
  entry: LotEntry;
  actions: LotActions;
}

export function DraftBar({entry, actions}: DraftBarProps) {
  return (
    <View className="mx-5 mb-3.5 flex-row flex-wrap items-center gap-x-4 rounded-control bg-muted px-3">
      <View className="min-h-12 max-w-full flex-row items-center gap-2">
        <Icon icon={PencilLine} color="secondary" size={16} />
        <Text variant="label" className="shrink text-control text-secondary">
          {entry.isSaved ? 'Unsaved changes' : 'Unsaved draft'}
        </Text>
      </View>
      <View className="ml-auto flex-row gap-5">
        <Button
          label="Discard"
          variant="text"
          onPress={() => actions.openSheet('discard', entry)}
        />
        <Button
          label="Resume"
          variant="text"
          onPress={() => actions.openLot(entry.lot.id)}
        />
      </View>
    </View>
  );
}
