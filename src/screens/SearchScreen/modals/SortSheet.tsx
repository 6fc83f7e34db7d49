import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Check from 'lucide-react-native/icons/check';
import Navigation from 'lucide-react-native/icons/navigation';

import {Icon} from '@/components/Icon';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {BottomSheet, useSheetAction} from '@/modals/BottomSheet';

import {SORT_ORDER_LABELS, type SortOrder} from '../useSortOrder';

const SORT_OPTIONS = [
  {
    order: 'relevance',
    icon: ArrowDownAZ,
    subtitle: 'Exact matches first, then by monument ID',
  },
  {
    order: 'distance',
    icon: Navigation,
    subtitle: 'Takes one GPS fix, which stays on this device',
  },
] as const;

interface SortSheetProps {
  isVisible: boolean;
  selectedOrder: SortOrder;
  onSelect: (order: SortOrder) => void;
  onClose: () => void;
}

export function SortSheet({
  isVisible,
  selectedOrder,
  onSelect,
  onClose,
}: SortSheetProps) {
  const {runAfterClose, onClosed} = useSheetAction(onClose);

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Sort by"
      onClose={onClose}
      onClosed={onClosed}>
      <RowGroup>
        {SORT_OPTIONS.map(({order, ...rowProps}) => (
          <ListRow
            key={order}
            {...rowProps}
            title={SORT_ORDER_LABELS[order]}
            trailing={
              order === selectedOrder ? (
                <Icon icon={Check} color="primary" />
              ) : null
            }
            onPress={() => runAfterClose(() => onSelect(order))}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
