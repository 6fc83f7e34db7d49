import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TiePointBadges} from '@/components/TiePointBadges';
import {formatZone} from '@/domain/geodesy';
import {formatTiePointName} from '@/domain/lot/traverse';
import type {TiePoint} from '@/domain/lot/types';

export function TiePointRow({tiePoint}: {tiePoint: TiePoint | null}) {
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      testID="tie-point-row"
      accessibilityHint="Chooses the tie point"
      onPress={() => navigation.navigate('TiePoint')}
      className="mx-5 min-h-[52px] flex-row items-center gap-3 border-b border-border py-1.5 active:opacity-60">
      <Badge label="TP" tone="primary" className="min-w-12" />
      {tiePoint ? (
        <View className="flex-1 gap-1">
          <View>
            <Text variant="label" numberOfLines={2}>
              {formatTiePointName(tiePoint)}
            </Text>
            <Text variant="caption">{`${tiePoint.datum} · ${formatZone(tiePoint.zone)}`}</Text>
          </View>
          <TiePointBadges tiePoint={tiePoint} />
        </View>
      ) : (
        <Text variant="label" className="flex-1 text-primary">
          Choose a tie point
        </Text>
      )}
      <Icon icon={ChevronRight} color="secondary" />
    </Pressable>
  );
}
