import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {ActivityIndicator, Keyboard, Pressable} from 'react-native';

import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {useColors} from '@/hooks/useTheme';

import {SortSheet} from '../modals/SortSheet';
import {SORT_ORDER_LABELS, type SortOrder} from '../useSortOrder';

interface SortButtonProps {
  order: SortOrder;
  isLocating: boolean;
  onSelect: (order: SortOrder) => void;
}

export function SortButton({order, isLocating, onSelect}: SortButtonProps) {
  const colors = useColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = isLocating ? 'Locating…' : SORT_ORDER_LABELS[order];

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Sort: ${label}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
        className="min-h-12 flex-row items-center gap-1.5 active:opacity-60">
        <Text variant="label" className="text-control text-primary">
          {label}
        </Text>
        {isLocating ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon icon={ChevronDown} color="primary" size={16} />
        )}
      </Pressable>
      <SortSheet
        isVisible={isSheetVisible}
        selectedOrder={order}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
