import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {classifyCandidates} from '@/domain/lot/blunder';
import type {Lot} from '@/domain/lot/types';

import {explainCandidates} from '../closureText';
import type {Proposal} from '../useClosureCheck';
import {ClosureAdvice} from './ClosureAdvice';
import {Explanation} from './Explanation';
import {ProposalCard} from './ProposalCard';

interface ProposalListProps {
  lot: Lot;
  proposals: readonly Proposal[];
  selectedProposal: Proposal | undefined;
  onSelect: (proposalIndex: number) => void;
  onApply: (proposal: Proposal) => void;
}

export function ProposalList({
  lot,
  proposals,
  selectedProposal,
  onSelect,
  onApply,
}: ProposalListProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const explanation = explainCandidates(lot, proposals);
  if (proposals.length === 0) {
    return <ClosureAdvice {...explanation} />;
  }

  const hasLikelyProposal = classifyCandidates(proposals) === 'likely';
  const [firstCard, ...otherCards] = proposals.map((proposal, index) => (
    <ProposalCard
      key={index}
      proposal={proposal}
      writtenCourses={lot.courses}
      isRecommended={hasLikelyProposal && index === 0}
      isSelected={proposal === selectedProposal}
      isSelectable={proposals.length > 1 && (isExpanded || !hasLikelyProposal)}
      onSelect={() => onSelect(index)}
      onApply={() => onApply(proposal)}
    />
  ));

  const toggleOtherCards = () => {
    setIsExpanded(!isExpanded);
    onSelect(0);
  };

  return (
    <View>
      <Explanation {...explanation} />
      <View className="gap-2">
        {firstCard}
        {hasLikelyProposal && otherCards.length > 0 && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={toggleOtherCards}
            className="min-h-12 flex-row items-center active:opacity-60">
            <Text variant="label" className="flex-1 text-primary">
              {otherCards.length === 1
                ? '1 other possibility'
                : `${otherCards.length} other possibilities`}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
          </Pressable>
        )}
        {(isExpanded || !hasLikelyProposal) && otherCards}
      </View>
    </View>
  );
}
