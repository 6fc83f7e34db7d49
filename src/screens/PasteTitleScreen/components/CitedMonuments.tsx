import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {Pressable, View} from 'react-native';

import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {ParsedTie} from '@/domain/lot';

const UNNAMED = 'No monument is named';

interface CitedMonumentsProps {
  ties: readonly ParsedTie[];
  selectedIndex: number;
  onSelect: (tieIndex: number) => void;
}

export function CitedMonuments({
  ties,
  selectedIndex,
  onSelect,
}: CitedMonumentsProps) {
  if (ties.length <= 1) {
    return (
      <Card className="gap-1">
        <Text variant="caption">On the title</Text>
        <Text variant="label">{ties[0]?.pointText ?? UNNAMED}</Text>
      </Card>
    );
  }
  return (
    <Card className="gap-1 pb-2">
      <Text variant="caption">
        The title has {ties.length} tie lines. Choose the one to use.
      </Text>
      <View role="radiogroup" aria-label="Tie line">
        {ties.map(({pointText}, index) => (
          <Pressable
            key={index}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => index !== selectedIndex && onSelect(index)}
            className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-60">
            <Icon
              icon={index === selectedIndex ? CircleDot : Circle}
              color={index === selectedIndex ? 'primary' : 'secondary'}
            />
            <Text variant="label" className="flex-1">
              {pointText ?? UNNAMED}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}
