import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable} from 'react-native';

import {Badge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TIE_LINE_LABEL} from '@/domain/lot/traverse';

export function AddTieLineRow({onPress}: {onPress: () => void}) {
  return (
    <Pressable
      role="button"
      aria-label="Add the tie line"
      onPress={onPress}
      className="mx-5 min-h-[52px] flex-row items-center gap-3 border-b border-border active:opacity-60">
      <Badge label={TIE_LINE_LABEL} tone="primary" className="min-w-12 px-1" />
      <Text variant="label" className="flex-1 text-primary">
        Add the tie line
      </Text>
      <Icon icon={ChevronRight} color="secondary" />
    </Pressable>
  );
}
