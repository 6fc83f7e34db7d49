import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useMemo} from 'react';
import {Pressable, View} from 'react-native';

import {Badge} from '@/components/Badge';
import {ClosureBadge} from '@/components/ClosureBadge';
import {LotThumbnail} from '@/components/LotThumbnail';
import {Text} from '@/components/Text';
import {formatItemCount} from '@/domain/formatItemCount';
import {type ParsedLot, createLot, formatArea} from '@/domain/lot';
import {INITIAL_REVIEW_STATE, computeReview} from '@/domain/lot/titleReview';

interface LotChoiceRowProps {
  parsedLot: ParsedLot;
  index: number;
  onPress: () => void;
}

export function LotChoiceRow({parsedLot, index, onPress}: LotChoiceRowProps) {
  const {name, courses, declaredArea, tiePointText, warnings} = parsedLot;
  const {computation} = useMemo(
    () => computeReview(createLot('preview'), parsedLot, INITIAL_REVIEW_STATE),
    [parsedLot],
  );
  const facts = [
    formatItemCount(courses.length, 'course'),
    declaredArea && `${formatArea(declaredArea)} on the title`,
  ];

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-4 px-5 py-3.5 active:bg-muted">
      <LotThumbnail computation={computation} />
      <View className="flex-1 items-start gap-1">
        <Text variant="headline" numberOfLines={2} className="max-w-full">
          {name ?? `Description ${index + 1}`}
        </Text>
        <Text variant="caption" className="max-w-full">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {tiePointText !== null && (
          <Text variant="caption" numberOfLines={1} className="max-w-full">
            {tiePointText}
          </Text>
        )}
        {warnings.length > 0 ? (
          <Badge tone="warning" icon={CircleAlert} label="Needs checking" />
        ) : (
          <ClosureBadge computation={computation} />
        )}
      </View>
    </Pressable>
  );
}
