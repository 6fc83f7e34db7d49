import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eye from 'lucide-react-native/icons/eye';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Figure} from '@/components/Figure';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import type {LotCourse} from '@/domain/lot/types';
import {joinUnits} from '@/utils/joinUnits';

import {KIND_LABELS, describeChange, describeEffect} from '../proposalText';
import type {Proposal} from '../useClosureCheck';

interface ProposalCardProps {
  proposal: Proposal;
  writtenCourses: readonly LotCourse[];
  isRecommended: boolean;
  /** The plot shows this proposal. */
  isSelected: boolean;
  /** Other proposals are on screen too. */
  isSelectable: boolean;
  onSelect: () => void;
  onApply: () => void;
}

export function ProposalCard({
  proposal,
  writtenCourses,
  isRecommended,
  isSelected,
  isSelectable,
  onSelect,
  onApply,
}: ProposalCardProps) {
  const {courseLabel, removedValues, addedValues, actionLabel} = describeChange(
    proposal,
    writtenCourses,
  );

  return (
    <Card
      testID="proposal"
      className={isSelectable && isSelected ? 'gap-2 border-primary' : 'gap-2'}>
      <View className="flex-row items-center gap-2">
        <Badge label={courseLabel} tone="primary" />
        <Text variant="label" className="flex-1">
          {KIND_LABELS[proposal.kind]}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {removedValues.map(value => (
          <Figure
            key={value}
            className="text-title text-secondary line-through">
            {value}
          </Figure>
        ))}
        {removedValues.length > 0 && addedValues.length > 0 && (
          <Icon icon={ArrowRight} size={16} />
        )}
        {addedValues.map(value => (
          <Figure key={value} className="text-title">
            {value}
          </Figure>
        ))}
      </View>
      <Text className="text-secondary">
        {joinUnits(describeEffect(proposal))}
      </Text>
      <Button
        label={actionLabel}
        variant={isRecommended ? 'filled' : 'tonal'}
        onPress={onApply}
        className="mt-1"
      />
      {isSelectable && (
        <Button
          variant="text"
          icon={Eye}
          label={isSelected ? 'Shown on the plot' : 'Show on the plot'}
          isDisabled={isSelected}
          onPress={onSelect}
          className="-mb-2"
        />
      )}
    </Card>
  );
}
